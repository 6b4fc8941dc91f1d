import { metresBetween, shownMetres } from '@sitehand/core';
import type { SiteMapProps } from '../../services/site-map';
import { leastReach, pointsPerMetre, toView, type Camera } from './camera';
import type { XY } from './projection';

export interface Disc extends XY {
  radius: number;
}

/** Where everything above the ground goes, in the view's points. */
export interface Marks {
  fence: Disc;
  /** Its radius is the accuracy halo's. */
  phone: (Disc & { side: 'inside' | 'outside' }) | null;
  siteLabel: (XY & { name: string; radiusM: number }) | null;
  /** The dotted line from the site to a phone outside it, labelled if there is room. */
  gap: { from: XY; to: XY; label: XY | null; metres: number } | null;
}

type Box = Record<'left' | 'right' | 'top' | 'bottom', number>;

/** How far the middle of a label keeps from the middle of a marker. */
const clearance = { above: 24, beside: 40 };

const holds = ({ left, right, top, bottom }: Box, { x, y }: XY): boolean =>
  left <= x && x <= right && top <= y && y <= bottom;

/** The shares of the way from `a` to `b` at which a line enters and leaves the box. */
function crossing(a: XY, b: XY, box: Box): [number, number] {
  const across = [box.left, box.right].map((x) => (x - a.x) / (b.x - a.x));
  const down = [box.top, box.bottom].map((y) => (y - a.y) / (b.y - a.y));
  return [
    Math.max(0, Math.min(...across), Math.min(...down)),
    Math.min(1, Math.max(...across), Math.max(...down)),
  ];
}

function placeGap(fence: Disc, phone: XY, metres: number, view: Box, clear: Box): Marks['gap'] {
  const [enters, leaves] = crossing(fence, phone, clear);
  if (!(enters < leaves)) return null;

  const along = (share: number): XY => ({
    x: fence.x + (phone.x - fence.x) * share,
    y: fence.y + (phone.y - fence.y) * share,
  });
  const length = Math.hypot(phone.x - fence.x, phone.y - fence.y);
  const beyondFence = (Math.max(enters, fence.radius / length) + leaves) / 2;
  const shortOfPhone = leaves - Math.hypot(clearance.beside, clearance.above) / length;
  const label = along(Math.max(Math.min(beyondFence, shortOfPhone), (enters + leaves) / 2));
  const crowded = [fence, phone].some(
    ({ x, y }) =>
      Math.abs(x - label.x) < clearance.beside && Math.abs(y - label.y) < clearance.above,
  );

  // Cut to the view: a line to another continent would be millions of dots.
  const [first, last] = crossing(fence, phone, view);
  return { from: along(first), to: along(last), label: crowded ? null : label, metres };
}

/** On top of the fence, unless the phone or the line to it is up there. */
function placeSiteLabel(fence: Disc, phone: XY | null): XY {
  const reach = Math.max(fence.radius, leastReach.label);
  const topIsTaken = phone !== null && phone.y < fence.y - reach + clearance.above;
  return { x: fence.x, y: fence.y + (topIsTaken ? reach : -reach) };
}

export function placeMarks(
  { site, position, labelled, covered }: SiteMapProps,
  camera: Camera,
): Marks {
  const { name, radiusM } = site;
  const view = { left: 0, right: camera.width, top: 0, bottom: camera.height };
  const clear = { ...view, top: covered.top, bottom: camera.height - covered.bottom };
  const fence = { ...toView(camera, site), radius: radiusM * pointsPerMetre(camera, site) };
  const marks: Marks = { fence, phone: null, siteLabel: null, gap: null };

  if (position) {
    const at = toView(camera, position);
    const metres = metresBetween(site, position);
    const side = metres > radiusM ? 'outside' : 'inside';
    marks.phone = { ...at, side, radius: position.accuracyM * pointsPerMetre(camera, position) };

    // From far away the fence is widened to ring the marker, but never to take in the phone.
    const halfway = Math.hypot(at.x - fence.x, at.y - fence.y) / 2;
    fence.radius = Math.max(fence.radius, Math.min(leastReach.fence, halfway));
    if (labelled && side === 'outside') {
      marks.gap = placeGap(fence, at, shownMetres(metres, radiusM), view, clear);
    }
  }

  const label = placeSiteLabel(fence, marks.phone);
  if (labelled && holds(clear, label)) marks.siteLabel = { ...label, name, radiusM };
  return marks;
}

/** The longest round distance (1, 2 or 5 with zeros) whose bar fits in `room` points. */
export function fitScale(perMetre: number, room: number): { metres: number; width: number } {
  const most = room / perMetre;
  const tens = 10 ** Math.floor(Math.log10(most));
  const metres = tens * ([5, 2].find((step) => step * tens <= most) ?? 1);
  return { metres, width: metres * perMetre };
}
