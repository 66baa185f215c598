import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, type ComponentType, type ReactNode } from 'react';

import type { PlacedItem } from '~/features/plan';
import type { MessageKey } from '~/lib/i18n/translator';

import { useEditor } from '../hooks/useEditor';

export interface ToolSheet {
  Content: ComponentType;
  /** The sheet's height limit as a fraction of the canvas height. */
  heightFraction?: number;
  /** Raises the limit on a short screen, so that the sheet's main controls need no scrolling. */
  minLimitPx?: number;
  /** Fits the plan with a margin for a sun or wind marker. */
  hasMarkerBand?: boolean;
}

/** A slot is rendered whether or not a sheet of its own tool is open. */
interface ToolSlots {
  // SVG elements in plan metres, bottom to top.
  /** Above the site's fill and below the grid. */
  OnGround?: ComponentType;
  /** This and `OverItems` are rendered only while some tool's sheet is open. */
  UnderItems?: ComponentType;
  OverItems?: ComponentType;
  OverLabels?: ComponentType;
  /** Views over the canvas that neither pan nor zoom, and receive no touches. */
  FixedLayer?: ComponentType;
  // Controls inside the editor's own panels.
  SelectActions?: ComponentType;
  /** An `IconButton`. */
  OutlineHeadingActions?: ComponentType;
  OutlineActions?: ComponentType;
  /** Text inside the Sun sheet, above its readouts. */
  SunNotice?: ComponentType;
}

export interface EditorTool extends ToolSlots {
  /** By the id that `openSheet` takes, which must be unique among all tools. */
  sheets: Record<string, ToolSheet>;
  /** Highlighted while any of `sheets` is open. */
  toolbarEntry?: { label: MessageKey; icon: LucideIcon; sheetId: string };
  /** Usually from `createToolState`. Each can read those before it, also of earlier tools. */
  providers?: ComponentType<{ children: ReactNode }>[];
  InspectorActions?: ComponentType<{ item: PlacedItem }>;
}

export const EditorToolsContext = createContext<readonly EditorTool[]>([]);

export function useTools(): readonly EditorTool[] {
  return use(EditorToolsContext);
}

export function useOpenToolSheet(): ToolSheet | undefined {
  const sheetId = useEditor((state) => state.overlaySheet);
  const tools = useTools();
  return sheetId === null
    ? undefined
    : tools.find((tool) => sheetId in tool.sheets)?.sheets[sheetId];
}

export function ToolProviders({ children }: { children: ReactNode }) {
  return useTools()
    .flatMap(({ providers = [] }) => providers)
    .reduceRight((content, Provider) => <Provider>{content}</Provider>, children);
}

export function ToolSlot({ name }: { name: keyof ToolSlots }) {
  return useTools().map(({ [name]: Slot }, index) => Slot && <Slot key={index} />);
}

export function ToolInspectorActions({ item }: { item: PlacedItem }) {
  return useTools().map(
    ({ InspectorActions }, index) =>
      InspectorActions && <InspectorActions key={index} item={item} />,
  );
}
