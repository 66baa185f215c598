import { cornerControlExtentPx, markerBandPx } from '~/features/scene/util/markerTrack';
import { clearSiteOfControls } from '~/features/scene/util/siteFit';
import { estimateTextWidth } from '~/features/scene/util/textWidth';
import {
  fitViewport,
  getPlanBounds,
  maxZoom,
  type Size,
  type Viewport,
} from '~/features/scene/util/viewport';
import { clamp } from '~/lib/math';

import type { ImageContent } from './imageContent';
import type { Legend } from './legend';

// The image is laid out in design units, 360 across, and its height is computed, not measured, so
// it is the same on every phone and known before the view is drawn.

export const imageWidth = 360;
const minImageWidthPx = 1080;

export const imageMetrics = {
  sceneInset: 9,
  /** Design units per scene pixel. Below 1, labels and markers leave more of the layout visible. */
  sceneScale: 0.82,
  textInset: 14,
  headerPadding: 11,
  sunBadgeWidth: 58,
  legendPadding: 9,
  legendRowHeight: 28,
  legendSymbolSize: 20,
  legendGap: 5,
  legendFontSize: 10,
  footerHeight: 28,
  lineHeightRatio: 1.3,
};

const subtitleFontSize = 11;
const titleFontSizes = { short: 18, long: 14 };
/** A wrapped line ends at a word boundary, short of the full width. */
const lineFillFraction = 0.88;
const maxTwoColumnEntryCount = 12;
const scenePadding = 24;
const sceneHeightRange = [300, 500] as const;

interface TextBlock {
  text: string;
  fontSize: number;
  lineCount: number;
}

export interface ImageLayout {
  height: number;
  headerHeight: number;
  title: TextBlock;
  subtitles: TextBlock[];
  /** In scene pixels. */
  sceneSize: Size;
  viewport: Viewport;
  legendColumnCount: number;
  legendHeight: number;
}

function layOutText(text: string, fontSize: number, width: number): TextBlock {
  const lineRatio = estimateTextWidth(text, fontSize) / width;
  return {
    text,
    fontSize,
    lineCount: lineRatio <= 0.97 ? 1 : Math.ceil(lineRatio / lineFillFraction),
  };
}

function layOutHeader({ title: titleText, subtitleParts, sun }: ImageContent) {
  const { textInset, sunBadgeWidth, headerPadding, lineHeightRatio } = imageMetrics;
  const width = imageWidth - 2 * textInset - (sun ? sunBadgeWidth + textInset / 2 : 0);
  const shortTitle = layOutText(titleText, titleFontSizes.short, width);
  const title =
    shortTitle.lineCount === 1 ? shortTitle : layOutText(titleText, titleFontSizes.long, width);
  const shortSubtitle = layOutText(subtitleParts.join(' · '), subtitleFontSize, width);
  const subtitles =
    shortSubtitle.lineCount === 1
      ? [shortSubtitle]
      : subtitleParts.map((part) => layOutText(part, subtitleFontSize, width));
  const textHeight = [title, ...subtitles].reduce(
    (sum, { fontSize, lineCount }) => sum + fontSize * lineCount,
    0,
  );
  return {
    title,
    subtitles,
    headerHeight: Math.ceil(textHeight * lineHeightRatio) + 2 * headerPadding,
  };
}

/** The scene takes the proportions of the layout, within limits that keep the image chat-shaped. */
function layOutScene({ plan, items }: ImageContent) {
  const bounds = getPlanBounds(plan.outline, items);
  const width = (imageWidth - 2 * imageMetrics.sceneInset) / imageMetrics.sceneScale;
  const aspectRatio = (bounds.maxY - bounds.minY) / (bounds.maxX - bounds.minX);
  const verticalPadding = cornerControlExtentPx + markerBandPx;
  const fittedHeight = (width - 2 * markerBandPx) * aspectRatio + verticalPadding;
  const sceneSize = { width, height: Math.round(clamp(fittedHeight, ...sceneHeightRange)) };
  const area = { x: 0, y: 0, ...sceneSize };
  const viewport = clearSiteOfControls(
    fitViewport(bounds, area, { paddingPx: scenePadding, zoomRange: [0, maxZoom] }),
    { outline: plan.outline, items },
    area,
    { paddingPx: markerBandPx, hasCornerControls: true, minZoom: 0 },
  );
  return { sceneSize, viewport };
}

/** Three columns, or two when a name needs the room and the legend is short. */
function layOutLegend(legend: Legend | null) {
  if (!legend) return { legendColumnCount: 0, legendHeight: 0 };
  const { textInset, legendSymbolSize, legendGap, legendFontSize } = imageMetrics;
  const nameWidth = (imageWidth - 2 * textInset) / 3 - legendSymbolSize - legendGap;
  const doNamesFit = legend.entries.every(
    ({ name }) => estimateTextWidth(name, legendFontSize) <= nameWidth,
  );
  const legendColumnCount = doNamesFit || legend.entries.length > maxTwoColumnEntryCount ? 3 : 2;
  const cellCount = legend.entries.length + (legend.omittedItemCount > 0 ? 1 : 0);
  const rowCount = Math.ceil(cellCount / legendColumnCount);
  return {
    legendColumnCount,
    legendHeight: imageMetrics.legendPadding + rowCount * imageMetrics.legendRowHeight,
  };
}

export function layOutImage(content: ImageContent): ImageLayout {
  const header = layOutHeader(content);
  const scene = layOutScene(content);
  const legend = layOutLegend(content.legend);
  const height =
    header.headerHeight +
    Math.round(scene.sceneSize.height * imageMetrics.sceneScale) +
    legend.legendHeight +
    imageMetrics.footerHeight;
  return { ...header, ...scene, ...legend, height };
}

export interface ImageScales {
  /** Layout points per design unit of the view that is captured. */
  captureScale: number;
  /** Points per design unit at which that view appears on screen. */
  previewScale: number;
  pixelSize: { widthPx: number; heightPx: number };
}

/**
 * A capture only resamples the view's own pixels, so the view is laid out at least
 * `minImageWidthPx` physical pixels wide and scaled down, never up, to fit `previewSize`.
 */
export function getImageScales(
  imageHeight: number,
  previewSize: Size,
  pixelRatio: number,
): ImageScales {
  const previewScale = Math.min(previewSize.width / imageWidth, previewSize.height / imageHeight);
  const widthPx = Math.max(minImageWidthPx, Math.ceil(imageWidth * previewScale * pixelRatio));
  return {
    captureScale: widthPx / pixelRatio / imageWidth,
    previewScale,
    pixelSize: { widthPx, heightPx: Math.round((widthPx * imageHeight) / imageWidth) },
  };
}
