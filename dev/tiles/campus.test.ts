import { expect, it } from 'vitest';
import { fitCamera } from '../../app/src/components/map/camera.ts';
import { layGround } from '../../app/src/components/map/ground.ts';
import { demoFacility } from '../demo/people.ts';
import { pointFrom } from '../geography.ts';
import { readSites } from './geojson.ts';
import { planTiles, toRows } from './plan.ts';
import { toShapes } from './shapes.ts';

it.each([320, 390, 430])(
  'the demo campus fills a %d-wide view of a phone 500 m away',
  async (width) => {
    const { features, credit } = await readSites(`${import.meta.dirname}/../demo/campus.geojson`);
    const index = { credit, rows: toRows(planTiles(toShapes(features))) };
    const camera = fitCamera(
      {
        site: demoFacility,
        position: { ...pointFrom(demoFacility, 500, 112), accuracyM: 20 },
        focus: 'both',
        labelled: true,
        covered: { top: 100, bottom: 28 },
      },
      { width, height: 370 },
    );

    expect(layGround(camera, index, 3).whole).toBe(true);
  },
);
