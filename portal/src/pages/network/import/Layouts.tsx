import {SimpleGrid, Text, Title} from '@mantine/core';
import type {ReactNode} from 'react';
import {Panel} from '../../../components';
import {useFormat} from '../../../hooks';
import classes from './Import.module.css';

const LAYOUTS = [
  {
    title: 'Stop list',
    note: 'Only the stop is needed. Add Route, Group or Radius if you have them.',
    cells: [
      'Stop',
      'Latitude',
      'Longitude',
      'Plaza',
      '14.5001',
      '121.0001',
      'Pier',
      '14.5304',
      '121.0304',
    ],
  },
  {
    title: 'Fare chart',
    note: 'A square or a triangle. An empty cell or a dash is no fare.',
    cells: ['', 'Plaza', 'Market', 'Market', '13', '', 'Pier', '17', '15'],
  },
  {
    title: 'Fare rows',
    note: 'A ride on each row. The way back costs the same unless it has a row.',
    cells: [
      'From',
      'To',
      'Fare',
      'Plaza',
      'Market',
      '13',
      'Plaza',
      'Pier',
      '17',
    ],
  },
];

export const Layouts = (): ReactNode => (
  <Panel
    title="What a spreadsheet may hold"
    description={`Fares are in ${useFormat().currency.code}. Titles, empty rows, letter case, semicolons and decimal commas make no difference.`}>
    <SimpleGrid cols={{base: 1, sm: 3}} spacing="lg">
      {LAYOUTS.map(({title, note, cells}) => (
        <div key={title}>
          <Title order={3}>{title}</Title>
          <div className={classes.sheet}>
            {cells.map((cell, index) => (
              <span key={index}>{cell}</span>
            ))}
          </div>
          <Text size="xs" c="dimmed">
            {note}
          </Text>
        </div>
      ))}
    </SimpleGrid>
  </Panel>
);
