import type { Fence, Position } from '@sitehand/core';

/** The map fills its parent and takes no gestures. */
export interface SiteMapProps {
  site: Fence & { name: string };
  position: Position | null;
  /** `both` widens the view to hold site and position; `position` centres on the phone. */
  focus: 'site' | 'both' | 'position';
  /** Shows the site's name and radius, and the distance to a position outside it. */
  labelled: boolean;
  /** Points at the top and bottom that other views cover. */
  covered: { top: number; bottom: number };
}
