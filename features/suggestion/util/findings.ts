import { checkLayout } from '~/features/layoutCheck/util/checkLayout';
import { formatWarning } from '~/features/layoutCheck/util/formatWarning';
import { layoutRules } from '~/features/layoutCheck/util/rules';
import type { PlacedItem } from '~/features/plan/model/placedItem';
import type { Plan } from '~/features/plan/model/plan';
import { getCoordinates } from '~/lib/coordinates';
import { formatDuration } from '~/lib/format';
import type { Formatter } from '~/lib/formatter';
import type { Translate } from '~/lib/i18n/translator';
import { getItemName } from '~/lib/items/itemName';

import type { CampLayout, LayoutClaim } from '../model/campLayout';
import type { TarpAim } from './aimTarp';
import { describeShade, type WordingContext } from './describeSuggestion';
import type { ShelterRotation, UnturnedShelter } from './rotateShelters';

/** One line of text about a previewed result. */
export interface Finding {
  kind: 'benefit' | 'note' | 'problem';
  text: string;
}

type GetName = (item: PlacedItem) => string;

/** "Chair × 2, Car". */
export function formatNameList(names: readonly string[], t: Translate): string {
  return [...new Set(names)]
    .map((name) => {
      const count = names.filter((other) => other === name).length;
      return count > 1 ? `${name}\u00a0×\u00a0${count}` : name;
    })
    .join(t('suggestion.nameSeparator'));
}

function formatClaim(claim: LayoutClaim, { formatter, coordinates }: WordingContext) {
  const { t, formatLength, formatSiteTime } = formatter;
  const values = {
    name: 'item' in claim ? getItemName(claim.item, t) : '',
    time: 'time' in claim ? formatSiteTime(claim.time, coordinates) : '',
    duration: 'minutes' in claim ? formatDuration(claim.minutes, t) : '',
    distance: 'distanceM' in claim ? formatLength(claim.distanceM, 1) : '',
  };
  return t(`suggestion.arrange.claims.${getClaimMessage(claim)}`, values);
}

/** The layout's claims, and then what the search could not improve. */
export function getLayoutFindings(
  { items, claims }: CampLayout,
  plan: Plan,
  getName: GetName,
  formatter: Formatter,
): Finding[] {
  const { t } = formatter;
  const coordinates = getCoordinates(plan);
  const findings = claims.map((claim): Finding => ({
    kind: 'benefit',
    text: formatClaim(claim, { formatter, coordinates }),
  }));
  const warnings = checkLayout(plan, items).filter(({ type }) => layoutRules[type].isPlacement);
  const lockedItems = items.filter(
    (item) => item.locked && warnings.some((warning) => warning.item.id === item.id),
  );
  if (lockedItems.length > 0) {
    const names = formatNameList(lockedItems.map(getName), t);
    findings.push({ kind: 'problem', text: t('suggestion.arrange.lockedWarning', { names }) });
  }
  if (!coordinates) findings.push({ kind: 'note', text: t('suggestion.arrange.noSun') });
  return findings;
}

function getClaimMessage(claim: LayoutClaim) {
  if (claim.type === 'tentsMorningShade' && claim.isAverage) return 'tentsAverageMorningShade';
  if (claim.type === 'livingAfternoonShade' && claim.isWholeAfternoon) return 'livingAlwaysShaded';
  if (claim.type === 'doorsClear' && claim.hasPegs) return 'doorsAndPegsClear';
  if (claim.type === 'fireClear' && claim.isSmokeClear) return 'fireAndSmokeClear';
  return claim.type;
}

/** `time` is set when the aim is for that one time, and not for a period. */
export function getAimFindings(
  aim: TarpAim,
  time: Date | null,
  context: WordingContext,
): Finding[] {
  const { t, formatSiteTime } = context.formatter;
  const percent = Math.round(aim.shade.meanFraction * 100);
  const currentPercent = Math.round(aim.currentShade.meanFraction * 100);
  const share: Finding = {
    kind: percent > currentPercent ? 'benefit' : 'note',
    text: t(time ? 'suggestion.aim.shareAtTime' : 'suggestion.aim.share', {
      percent,
      currentPercent,
      time: time ? formatSiteTime(time, context.coordinates) : '',
    }),
  };
  if (time) return [share];
  const kind = aim.shade.sunMinutes < aim.currentShade.sunMinutes ? 'benefit' : 'note';
  return [{ kind, text: describeShade(aim.shade, context) }, share];
}

function formatUnturned(
  { item, obstacle }: UnturnedShelter,
  getName: GetName,
  formatter: Formatter,
): string {
  const { t } = formatter;
  const name = getName(item);
  if (!obstacle) return t(`suggestion.turn.${item.locked ? 'locked' : 'noRoom'}`, { name });
  const warning = formatWarning(obstacle, formatter);
  const subject = obstacle.item.id === item.id ? '' : `${getName(obstacle.item)} – `;
  return t('suggestion.turn.blocked', { name, warning: subject + warning });
}

/** Problems come first, so that they are read without scrolling. */
export function getTurnFindings(
  rotation: ShelterRotation,
  getName: GetName,
  formatter: Formatter,
): Finding[] {
  const { t, formatLength } = formatter;
  const { turned, moved, unturned, inSmoke } = rotation;
  const findings: Finding[] = unturned.map((shelter) => ({
    kind: 'problem',
    text: formatUnturned(shelter, getName, formatter),
  }));
  if (inSmoke.length > 0) {
    const names = formatNameList(inSmoke.map(getName), t);
    findings.push({ kind: 'problem', text: t('suggestion.turn.inSmoke', { names }) });
  }
  if (turned.length > 0) {
    const names = formatNameList(turned.map(getName), t);
    findings.push({ kind: 'benefit', text: t('suggestion.turn.turned', { names }) });
  } else if (unturned.length === 0) {
    findings.push({ kind: 'note', text: t('suggestion.turn.unchanged') });
  }
  for (const { item, distanceM } of moved) {
    const values = { name: getName(item), distance: formatLength(distanceM, 1) };
    findings.push({ kind: 'note', text: t('suggestion.turn.moved', values) });
  }
  return findings;
}
