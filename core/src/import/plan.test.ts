import {feedFiles, feedZip, sample} from '../../../test/fixtures/import/files';
import {
  faresOf,
  namesOf,
  optionsFor,
  problemsOf,
} from '../../../test/fixtures/import/results';
import {importFile} from '../importFiles';
import {packedRouteSchema} from '../model';
import {importText, mergeRoute, planImport} from '.';

const read = (text, name) =>
  importText(text.replaceAll(' / ', '\n'), optionsFor(name));
const routeIn = text => read(text).routes[0];
const readFeed = overrides =>
  importFile(feedZip(overrides), optionsFor('feed.zip'));

describe('merging', () => {
  const existing = packedRouteSchema.parse({
    ...routeIn(
      'Route,Stop,Lat,Lng,Radius / 7,A,1,1,50 / 7,Niño,2,2,60 / 7,C,3,3,70',
    ),
    fares: routeIn('A / 1,B / 2,3,C').fares,
  });

  test('a stop list keeps the fares and places of the stops that remain', () => {
    const {route, problems} = mergeRoute(existing, routeIn('New / a / C'));
    expect(faresOf(route)).toBe('2-3:200');
    expect(route).toMatchObject({
      id: existing.id,
      code: '7',
      stages: [{lat: null}, {lat: 1, radiusM: 50}, {lat: 3}],
    });
    expect(problems).toMatchObject([
      {code: 'stopRemoved', details: {name: 'Niño'}},
    ]);
  });

  test('a chart keeps the stops, and names those that it cannot match', () => {
    const {route, problems} = mergeRoute(
      existing,
      routeIn('C / 9,NINO / 8,7,Far'),
    );
    expect(route.stages).toEqual(existing.stages);
    expect(faresOf(route)).toBe('1-2:100 1-3:200 2-3:900');
    expect(problems).toMatchObject([
      {code: 'stopUnmatched', details: {name: 'Far'}},
    ]);
  });

  test('a chart by stage number leaves other rides at their formula price', () => {
    const byStage = {
      ...existing,
      fareMode: 'perStage',
      baseFare: 1300,
      perStageFare: 200,
    };
    const {route} = mergeRoute(byStage, routeIn('From,To,Fare / 2,3,5'));
    expect([route.fareMode, faresOf(route)]).toEqual([
      'matrix',
      '1-2:1300 1-3:1500 2-3:500',
    ]);
  });

  test('a plain route replaces the fares only if it has some', () => {
    expect(mergeRoute(existing, {...existing, fares: ''}).route).toEqual(
      existing,
    );
    const byStage = {...existing, fareMode: 'perStage', baseFare: 1300};
    expect(mergeRoute(existing, byStage).route).toEqual(byStage);
  });

  test("another route's chart is an error", () => {
    expect(problemsOf(mergeRoute(existing, routeIn('Y / 1,Z')))[0]).toBe(
      'error chartUnmatched',
    );
  });
});

describe('planning', () => {
  let routes, groups;
  beforeEach(() => {
    routes = new Map();
    groups = [];
  });
  const apply = async (result, intoRouteId) => {
    const loadRoutes = async ids => ids.map(id => routes.get(id));
    const plan = await planImport(await result, {
      routes: [...routes.values()],
      groups,
      loadRoutes,
      intoRouteId,
    });
    plan.changes.forEach(({route}) =>
      routes.set(route.id, packedRouteSchema.parse(route)),
    );
    groups.push(...plan.newGroups);
    return {
      ...plan,
      actions: plan.changes.map(({action, route}) => `${action} ${route.code}`),
    };
  };
  const files = feedFiles();

  test('the same file again changes nothing, and a group is found by name', async () => {
    groups.push({id: 'mine', name: 'NORTH', kind: 'custom'});
    const first = await apply(read(sample('stops.csv')));
    expect(first.changes[0].route.groupId).toBe('mine');
    expect(problemsOf(first)).toEqual(['warning routesUnpriced']);
    const {actions} = await apply(read(sample('stops.csv'), 'copy.csv'));
    expect(actions).toEqual(['unchanged 7', 'unchanged 9']);
    expect(groups).toHaveLength(2);
  });

  test('a chart goes into the route that it is named after, or that is chosen', async () => {
    const {changes} = await apply(read(sample('stops.csv')));
    expect(
      (await apply(read(sample('square.csv'), 'harbour line.csv'))).actions,
    ).toEqual(['update 7']);
    expect(
      (await apply(read('Plaza / 5,Hilltop'), changes[1].route.id)).actions,
    ).toEqual(['update 9']);
    expect(
      problemsOf(
        await apply(read(sample('stops.csv')), changes[1].route.id),
      )[0],
    ).toBe('error oneRouteExpected');
  });

  test('files of one name are one route only if they share their stops', async () => {
    await apply(read('A / B / C', 'stops.csv'));
    expect((await apply(read('A / Y / Z', 'stops.csv'))).actions).toEqual([
      'add stops (2)',
    ]);
    expect((await apply(read('A / Y / W / Z', 'stops.csv'))).actions).toEqual([
      'update stops (2)',
    ]);
  });

  test('an edition with a new terminus updates the route', async () => {
    await apply(readFeed());
    const {actions, changes} = await apply(
      readFeed({
        'stop_times.txt': `${files['stop_times.txt']}back1,,,hill,99\n`,
      }),
    );
    expect(actions).toEqual(['unchanged 7/1', 'update 7/2', 'unchanged 9']);
    expect(namesOf(changes[1].route).at(-1)).toBe('Hilltop');
    expect(routes.size).toBe(3);
  });

  test('an edition that renumbers its ids adds nothing', async () => {
    await apply(readFeed());
    const renumbered = Object.entries(files).map(([name, text]) => [
      name,
      text.replace(/\b(r7|r9|plaza)\b/g, '$1-2028'),
    ]);
    const {actions} = await apply(readFeed(Object.fromEntries(renumbered)));
    expect(actions).toEqual(['unchanged 7/1', 'unchanged 7/2', 'unchanged 9']);
  });

  test('a pattern that has left the feed stays, and is named', async () => {
    await apply(readFeed());
    const {problems} = await apply(
      readFeed({
        'stop_times.txt': files['stop_times.txt'].replace(/^back1.*\n/gm, ''),
      }),
    );
    expect(problems).toMatchObject([
      {code: 'routeNotInFeed', details: {route: '7/2'}},
    ]);
  });
});
