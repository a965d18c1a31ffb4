import {rebase} from './rebase';

const base = {name: 'Harbour', stops: ['Plaza', 'Pier']};

test('merges local and remote changes to different fields', () => {
  const local = {...base, name: 'Bay'};
  const remote = {...base, stops: ['Pier']};
  expect(rebase(base, local, remote)).toEqual({
    values: {name: 'Bay', stops: ['Pier']},
    theirs: ['stops'],
    overruled: [],
  });
});

test('keeps the local value of a conflicting field and reports the field', () => {
  const local = {...base, name: 'Bay'};
  const remote = {...base, name: 'Port'};
  expect(rebase(base, local, remote)).toMatchObject({
    values: local,
    overruled: ['name'],
  });
});

test('reports no conflict when both sides made the same change', () => {
  const changed = {...base, name: 'Bay'};
  expect(rebase(base, changed, changed).overruled).toEqual([]);
});

test('compares fields by value, not by reference', () => {
  expect(rebase(base, base, {...base, stops: [...base.stops]}).theirs).toEqual(
    [],
  );
});
