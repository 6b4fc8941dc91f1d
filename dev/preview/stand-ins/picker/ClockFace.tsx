import { useState, type ReactElement } from 'react';
import { Column, Row, Segments } from '../../../../app/src/components';
import type { DateTimePickerProps } from '../../../../app/src/services/date-time-picker';
import { Cell } from './Cell';

const perRow = 6;

function rowsOf(count: number, step: number): string[][] {
  return Array.from({ length: count / perRow }, (_, row) =>
    Array.from({ length: perRow }, (_, column) =>
      String((row * perRow + column) * step).padStart(2, '0'),
    ),
  );
}

const faces = { Hour: rowsOf(24, 1), Minute: rowsOf(12, 5) };

/** Two taps, as on Android's dial: the hour, then the minute. */
export function ClockFace({ value, onChange, onClose }: DateTimePickerProps): ReactElement {
  const [part, setPart] = useState<keyof typeof faces>('Hour');
  const [hour, minute] = value.split(':');

  function pick(number: string): void {
    onChange(part === 'Hour' ? `${number}:${minute}` : `${hour}:${number}`);
    if (part === 'Hour') setPart('Minute');
    else onClose();
  }

  return (
    <Column gap="xs">
      <Segments
        onCard
        label="Part of the time"
        choices={[
          { value: 'Hour', label: 'Hour' },
          { value: 'Minute', label: 'Minute' },
        ]}
        value={part}
        onChange={setPart}
      />
      <Column>
        {faces[part].map((row) => (
          <Row key={row[0]} style={{ gap: 0 }}>
            {row.map((number) => (
              <Cell
                key={number}
                text={number}
                label={`${part} ${number}`}
                chosen={number === (part === 'Hour' ? hour : minute)}
                onPress={() => pick(number)}
              />
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}
