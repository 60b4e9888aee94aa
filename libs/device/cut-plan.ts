import type { Rect, Size } from '@/libs/scan/types';

type Point = { x: number; y: number };

/** The geometry of `Picture.cut`, in pixels. */
export type CutPlan = {
  size: Size;
  /** The point of the unturned picture that lands in the middle of the part. */
  centre: Point;
  /** As much of the unturned picture as the part needs. */
  region: Rect;
  /** Where the part lies in the turned region, whose size each platform rounds its own way. */
  partIn(turnedRegion: Size): Rect;
};

const clamp = (value: number, least: number, most: number): number =>
  Math.min(Math.max(value, least), most);

function turn({ x, y }: Point, degrees: number): Point {
  const radians = (degrees * Math.PI) / 180;
  const [cos, sin] = [Math.cos(radians), Math.sin(radians)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

function turnedSize({ width, height }: Size, degrees: number): Size {
  const across = turn({ x: width, y: 0 }, degrees);
  const down = turn({ x: 0, y: height }, degrees);
  return {
    width: Math.abs(across.x) + Math.abs(down.x),
    height: Math.abs(across.y) + Math.abs(down.y),
  };
}

/** The whole pixels that a stretch touches, at least one and none outside 0…limit. */
function pixelsOf(from: number, length: number, limit: number): [start: number, length: number] {
  const start = clamp(Math.floor(from), 0, limit - 1);
  return [start, clamp(Math.ceil(from + length), start + 1, limit) - start];
}

function regionAround(centre: Point, size: Size, picture: Size): Rect {
  const [x, width] = pixelsOf(centre.x - size.width / 2, size.width, picture.width);
  const [y, height] = pixelsOf(centre.y - size.height / 2, size.height, picture.height);
  return { x, y, width, height };
}

function insideUnit({ x, y, width, height }: Rect): Rect {
  const [left, top] = [clamp(x, 0, 1), clamp(y, 0, 1)];
  const [right, bottom] = [clamp(x + width, 0, 1), clamp(y + height, 0, 1)];
  return { x: left, y: top, width: right - left, height: bottom - top };
}

export function planCut(picture: Size, degrees: number, wantedPart: Rect): CutPlan {
  const part = insideUnit(wantedPart);
  if (!(part.width > 0 && part.height > 0 && Number.isFinite(degrees))) {
    throw new Error(`Nothing to cut at ${degrees}°: ${JSON.stringify(wantedPart)}`);
  }
  const box = turnedSize(picture, degrees);
  const size = {
    width: Math.max(1, Math.round(part.width * box.width)),
    height: Math.max(1, Math.round(part.height * box.height)),
  };
  // The part starts on a whole pixel, so that a cut at a right angle blurs nothing.
  const fromMiddle = (start: number, length: number, side: number): number =>
    Math.min(Math.round(start * side), Math.round(side) - length) + length / 2 - side / 2;
  const offCentre = turn(
    {
      x: fromMiddle(part.x, size.width, box.width),
      y: fromMiddle(part.y, size.height, box.height),
    },
    -degrees,
  );
  const centre = { x: picture.width / 2 + offCentre.x, y: picture.height / 2 + offCentre.y };

  const offsetIn = ({ x, y, width, height }: Rect): Point =>
    turn({ x: centre.x - x - width / 2, y: centre.y - y - height / 2 }, degrees);

  // A part that is mostly blank corner can reach past the turned region. It then needs it all.
  const tight = regionAround(centre, turnedSize(size, degrees), picture);
  const room = turnedSize(tight, degrees);
  const fits =
    Math.abs(offsetIn(tight).x) + size.width / 2 <= room.width / 2 + 1 &&
    Math.abs(offsetIn(tight).y) + size.height / 2 <= room.height / 2 + 1;
  const region = fits ? tight : { x: 0, y: 0, width: picture.width, height: picture.height };

  function partIn(turned: Size): Rect {
    const offset = offsetIn(region);
    const width = Math.min(size.width, turned.width);
    const height = Math.min(size.height, turned.height);
    const start = (slack: number, shift: number): number =>
      clamp(Math.round(slack / 2 + shift), 0, slack);
    return {
      x: start(turned.width - width, offset.x),
      y: start(turned.height - height, offset.y),
      width,
      height,
    };
  }
  return { size, centre, region, partIn };
}
