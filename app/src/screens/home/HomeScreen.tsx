import type { ReactElement } from 'react';
import { Loaded, MapPage, OfflineBanner, Unhurried } from '../../components';
import { useRead } from '../../hooks';
import { Greeting, greetingHeight } from './Greeting';
import { Summary } from './Summary';
import { Tools } from './Tools';
import { UpNext } from './UpNext';
import { useOneFix } from './useOneFix';

export function HomeScreen(): ReactElement {
  const read = useRead('getHome', {});
  const position = useOneFix();
  return (
    <Unhurried>
      <MapPage
        read={read}
        map={{ position, focus: 'site', labelled: false }}
        mapHeight={146}
        headerHeight={greetingHeight}
        header={<Greeting clockedIn={read.data?.lastRecord?.type === 'in'} />}
      >
        <OfflineBanner read={read} />
        <Loaded read={read} skeleton={[74, 82]}>
          {(home) => <Summary home={home} />}
        </Loaded>
        <Tools />
        {read.data?.upNext && <UpNext order={read.data.upNext} />}
      </MapPage>
    </Unhurried>
  );
}
