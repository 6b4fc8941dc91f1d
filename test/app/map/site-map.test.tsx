import { metresBetween } from '@sitehand/core';
import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { Image, PixelRatio } from 'react-native';
import MapView, { Circle, LocalTile, Marker, Polyline, type LatLng } from 'react-native-maps';
import { SiteMap as IosMap } from '../../../app/adapters/map/SiteMap.ios.tsx';
import { SiteMap as AndroidMap } from '../../../app/adapters/map/SiteMap.tsx';
import '../../../app/src/i18n';
import type { SiteMapProps } from '../../../app/src/services/site-map';
import { SchemeContext } from '../../../app/src/themes';
import { positionColors } from '../../../app/src/themes/map-palette';
import { away, mapOf, site, size } from './fixtures';

jest.mock('../../../app/assets/tiles/index.json', () => jest.requireActual('./fixtures').tileIndex);
jest.mock('@dr.pogodin/react-native-fs', () => ({ MainBundlePath: '/Sitehand.app' }));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  LocalTile: 'LocalTile',
  Marker: 'Marker',
  Polyline: 'Polyline',
}));

configure({ defaultIncludeHiddenElements: true });
jest.spyOn(PixelRatio, 'get').mockReturnValue(3);

function show(SiteMap: typeof AndroidMap, changes?: Partial<SiteMapProps>) {
  render(
    <SchemeContext value="light">
      <SiteMap {...mapOf(changes)} />
    </SchemeContext>,
  );
  fireEvent(screen.getByTestId('site-map'), 'layout', { nativeEvent: { layout: size } });
}

const tileUris = () => screen.UNSAFE_queryAllByType(Image).map(({ props }) => props.source.uri);

describe.each([
  ['Android', AndroidMap],
  ['iOS', IosMap],
])('the map on %s', (_, SiteMap) => {
  it('shows a phone on site in blue, with the site, its radius and the credit', () => {
    show(SiteMap, { position: away(64) });
    expect(screen.root).toHaveTextContent('North Works · 150 m© The surveyors');
    expect(screen.getByTestId('map-position')).toHaveStyle({
      backgroundColor: positionColors.inside,
    });
  });

  it('shows a phone outside in red, with its distance', () => {
    show(SiteMap, { position: away(500) });
    expect(screen.getByText('500 m')).toBeOnTheScreen();
    expect(screen.getByTestId('map-position')).toHaveStyle({
      backgroundColor: positionColors.outside,
    });
  });

  it('keeps the credit when it has no labels', () => {
    show(SiteMap, { position: away(500), labelled: false });
    expect(screen.root).toHaveTextContent('© The surveyors');
  });

  it('draws a phone 40 km away on plain ground, with a scale', () => {
    show(SiteMap, { position: away(40_000) });
    expect(screen.getByText('40 km')).toBeOnTheScreen();
    expect(screen.getByText(/^(5|10) km$/)).toBeOnTheScreen();
    expect(tileUris()).toEqual([]);
    expect(screen.UNSAFE_queryByType(MapView)).toBeNull();
  });

  it('is hidden from screen readers', () => {
    show(SiteMap);
    expect(screen.queryByText('North Works', { includeHiddenElements: false })).toBeNull();
  });
});

it('Android reads the tiles of the theme from its assets', () => {
  show(AndroidMap);
  expect(tileUris()).toContain('asset:/tiles/light/17/76096/49121.png');
});

it('iOS gives MapKit the tiles of the theme, and every mark at its true place', () => {
  const position = away(500);
  show(IosMap, { position });
  const metresTo = ({ latitude: lat, longitude: lng }: LatLng) =>
    Math.round(metresBetween(site, { lat, lng }));
  const circles = screen.UNSAFE_getAllByType(Circle).map(({ props }) => props);
  const markers = screen.UNSAFE_getAllByType(Marker).map(({ props }) => metresTo(props.coordinate));
  const { region } = screen.UNSAFE_getByType(MapView).props;

  expect(screen.UNSAFE_getByType(LocalTile).props).toEqual({
    pathTemplate: '/Sitehand.app/tiles/light/{z}/{x}/{y}.png',
    tileSize: 512,
  });
  expect(circles.map(({ center }) => metresTo(center))).toEqual([0, 500]);
  expect(circles.map(({ radius }) => Math.round(radius))).toEqual([150, 20]);
  expect(screen.UNSAFE_getByType(Polyline).props.coordinates.map(metresTo)).toEqual([0, 500]);
  expect([markers[0], markers.at(-1)]).toEqual([0, 500]);
  for (const { lat, lng } of [site, position]) {
    expect(Math.abs(lat - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(lng - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
});

it('iOS stretches the deepest tiles itself for a small site', () => {
  show(IosMap, { site: { ...site, radiusM: 40 } });
  expect(tileUris()).toContain('file:///Sitehand.app/tiles/light/17/76096/49121.png');
});
