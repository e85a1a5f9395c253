const UNCLIP_RATIO = 1.6;
const MIN_BOX_SCORE = 0.5;
const MIN_SIDE_LENGTH = 3;
/** A rounder region, such as one character, has no reliable direction. */
const MIN_ELONGATION = 2.5;
/** Tall and low letters alone tilt a level line by up to this many radians. */
const MIN_ANGLE = 0.012;

/** A rotated rectangle. `angle` is the direction of the text, in radians. */
export interface TextBox {
  centerX: number;
  centerY: number;
  width: number;
  height: number;
  angle: number;
}

/** A horizontal run of text pixels, from `start` up to but not including `end`. */
interface Run {
  y: number;
  start: number;
  end: number;
  /** The union-find parent, or null for the root of a region. */
  parent: Run | null;
}

function findRoot(run: Run): Run {
  let root = run;
  while (root.parent) root = root.parent;
  if (run.parent) run.parent = root;
  return root;
}

/** Works on runs found with indexOf, because a loop over every pixel is too slow on Hermes. */
function listRegions(mask: Uint8Array, width: number): Run[][] {
  const allRuns: Run[] = [];
  let previousRuns: Run[] = [];
  for (let y = 0; y < mask.length / width; y++) {
    const row = mask.subarray(y * width, (y + 1) * width);
    const runs: Run[] = [];
    for (
      let start = row.indexOf(1);
      start !== -1;
      start = row.indexOf(1, runs[runs.length - 1].end)
    ) {
      const end = row.indexOf(0, start);
      const run: Run = { y, start, end: end === -1 ? width : end, parent: null };
      for (const above of previousRuns) {
        const isTouching = above.start <= run.end && run.start <= above.end;
        if (isTouching && findRoot(above) !== findRoot(run)) findRoot(run).parent = findRoot(above);
      }
      runs.push(run);
    }
    allRuns.push(...runs);
    previousRuns = runs;
  }

  const runsByRoot = new Map<Run, Run[]>();
  for (const run of allRuns) {
    const region = runsByRoot.get(findRoot(run)) ?? [];
    runsByRoot.set(findRoot(run), region);
    region.push(run);
  }
  return [...runsByRoot.values()];
}

/** The direction of the region's principal axis, from its second moments. */
function measureAngle(runs: Run[]): number {
  function getMean(getValue: (x: number, y: number, length: number) => number): number {
    let sum = 0;
    let area = 0;
    for (const { y, start, end } of runs) {
      sum += (end - start) * getValue((start + end) / 2, y, end - start);
      area += end - start;
    }
    return sum / area;
  }
  const meanX = getMean(x => x);
  const meanY = getMean((_x, y) => y);
  const varianceX = getMean((x, _y, length) => (x - meanX) ** 2 + length ** 2 / 12);
  const varianceY = getMean((_x, y) => (y - meanY) ** 2);
  const covariance = getMean((x, y) => (x - meanX) * (y - meanY));
  const spread = Math.hypot(varianceX - varianceY, 2 * covariance);
  const elongation = Math.sqrt((varianceX + varianceY + spread) / (varianceX + varianceY - spread));
  const angle = Math.atan2(2 * covariance, varianceX - varianceY) / 2;
  return elongation < MIN_ELONGATION || Math.abs(angle) < MIN_ANGLE ? 0 : angle;
}

function fitBox(runs: Run[]): TextBox {
  const angle = measureAngle(runs);
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  const points = runs.flatMap(({ y, start, end }) => [
    [start, y + 0.5],
    [end, y + 0.5],
  ]);
  const along = points.map(([x, y]) => x * cos + y * sin);
  const across = points.map(([x, y]) => y * cos - x * sin);
  const [left, right, top, bottom] = [
    Math.min(...along),
    Math.max(...along),
    Math.min(...across),
    Math.max(...across),
  ];
  const [middleAlong, middleAcross] = [(left + right) / 2, (top + bottom) / 2];
  return {
    centerX: middleAlong * cos - middleAcross * sin,
    centerY: middleAlong * sin + middleAcross * cos,
    width: right - left,
    height: bottom - top,
    angle,
  };
}

/** The detector marks a shrunken core of each line. */
function unclipBox(box: TextBox): TextBox {
  const margin = (box.width * box.height * UNCLIP_RATIO) / (box.width + box.height);
  return { ...box, width: box.width + margin, height: box.height + margin };
}

export function findTextBoxes(
  mask: Uint8Array,
  probabilities: Float32Array,
  width: number
): TextBox[] {
  function getScore(runs: Run[]): number {
    return (
      runs.reduce(
        (sum, { y, start, end }) => sum + probabilities[y * width + ((start + end) >> 1)],
        0
      ) / runs.length
    );
  }
  return listRegions(mask, width)
    .filter(runs => getScore(runs) >= MIN_BOX_SCORE)
    .map(fitBox)
    .filter(box => Math.min(box.width, box.height) >= MIN_SIDE_LENGTH)
    .map(unclipBox);
}

/** Top left, top right, bottom left, bottom right, as [x, y]. */
export function listCorners({ centerX, centerY, width, height, angle }: TextBox): number[][] {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return [-height / 2, height / 2].flatMap(across =>
    [-width / 2, width / 2].map(along => [
      centerX + along * cos - across * sin,
      centerY + along * sin + across * cos,
    ])
  );
}
