import type { CornerPoints, Frame, LineLayout, Point, WordLayout } from '../../model/textBlock';

export const RIGHT_ANGLE = Math.PI / 2;

/** A box this much higher than wide holds vertical text. */
const MIN_VERTICAL_ASPECT_RATIO = 1.5;

/** A line keeps its exact angle if its longest unspaced text rises by more than this. */
const MAX_LEVELLED_RISE_EM = 1.5;

/**
 * A piece of text that is positioned as a unit, at first one word. Its coordinates are pixels in
 * the line's axes: x in the reading direction, and y from the top of the glyphs to their bottom.
 */
export interface TextRun {
  text: string;
  hasSpaceAfter: boolean;
  left: number;
  right: number;
  height: number;
  centerY: number;
  /** `centerY` as recognised, before the layout moves the run. */
  measuredCenterY: number;
}

export interface MeasuredLine {
  /** Clockwise rotation of the line's axes about the image's origin, in radians. */
  angle: number;
  thickness: number;
  runs: TextRun[];
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

function getFrameCorners({ x, y, width, height }: Frame): CornerPoints {
  return [
    { x, y },
    { x: x + width, y },
    { x: x + width, y: y + height },
    { x, y: y + height },
  ];
}

function getCorners({ cornerPoints, frame }: WordLayout): CornerPoints | undefined {
  return cornerPoints ?? (frame && getFrameCorners(frame));
}

/** Reorders the corners of an upright box for text that reads from top to bottom. */
function rotateCorners(corners: CornerPoints): CornerPoints {
  return [corners[1], corners[2], corners[3], corners[0]];
}

function isVerticalLine(text: string, [topLeft, topRight, , bottomLeft]: CornerPoints): boolean {
  const minHeight = getDistance(topLeft, topRight) * MIN_VERTICAL_ASPECT_RATIO;
  return text.length > 1 && getDistance(topLeft, bottomLeft) > minHeight;
}

/** Prefers a multiple of 90 degrees, because Poppler splits words on any other baseline. */
function chooseAngle(text: string, [topLeft, topRight, , bottomLeft]: CornerPoints): number {
  const angle = Math.atan2(topRight.y - topLeft.y, topRight.x - topLeft.x);
  const levelAngle = Math.round(angle / RIGHT_ANGLE) * RIGHT_ANGLE;
  const skew = Math.abs(angle - levelAngle);
  const longestWordShare = Math.max(...text.split(' ').map((word) => word.length)) / text.length;
  const rise = longestWordShare * getDistance(topLeft, topRight) * Math.sin(skew);
  const maxRise = MAX_LEVELLED_RISE_EM * getDistance(topLeft, bottomLeft);
  return rise <= maxRise ? levelAngle : angle;
}

function projectRun(text: string, corners: CornerPoints, angle: number): TextRun {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const startX = (corners[0].x + corners[3].x) / 2;
  const startY = (corners[0].y + corners[3].y) / 2;
  const endX = (corners[1].x + corners[2].x) / 2;
  const endY = (corners[1].y + corners[2].y) / 2;
  const centerY = ((startY + endY) * cos - (startX + endX) * sin) / 2;
  return {
    text,
    hasSpaceAfter: false,
    left: startX * cos + startY * sin,
    right: endX * cos + endY * sin,
    centerY,
    measuredCenterY: centerY,
    height: getDistance(corners[0], corners[3]),
  };
}

/** Divides the line's box among its words in proportion to their lengths. */
function estimateWords(lineRun: TextRun): TextRun[] {
  const advance = (lineRun.right - lineRun.left) / lineRun.text.length;
  return [...lineRun.text.matchAll(/\S+/g)].map(({ 0: text, index }) => ({
    ...lineRun,
    text,
    hasSpaceAfter: index + text.length < lineRun.text.length,
    left: lineRun.left + index * advance,
    right: lineRun.left + (index + text.length) * advance,
  }));
}

/** Returns null unless every word has geometry and the words spell the line's text. */
function measureWords(line: LineLayout, angle: number, isVertical: boolean): TextRun[] | null {
  const runs: TextRun[] = [];
  let remainingText = line.text.trim();
  for (const word of line.words) {
    const text = word.text.trim();
    if (text === '') continue;
    const corners = getCorners(word);
    if (!corners || !remainingText.startsWith(text)) return null;
    const run = projectRun(text, isVertical ? rotateCorners(corners) : corners, angle);
    const followingText = remainingText.slice(text.length);
    remainingText = followingText.trimStart();
    run.hasSpaceAfter = remainingText.length < followingText.length;
    runs.push(run);
  }
  return remainingText === '' ? runs : null;
}

/** Finds the line's direction and the extent of each word along it. */
export function measureLine(line: LineLayout, fallbackFrame: Frame): MeasuredLine {
  const text = line.text.trim();
  const reportedCorners = getCorners(line) ?? getFrameCorners(fallbackFrame);
  const isVertical = isVerticalLine(text, reportedCorners);
  const corners = isVertical ? rotateCorners(reportedCorners) : reportedCorners;
  const angle = chooseAngle(text, corners);
  const lineRun = projectRun(text, corners, angle);
  const runs = measureWords(line, angle, isVertical) ?? estimateWords(lineRun);
  return { angle, thickness: lineRun.height, runs };
}
