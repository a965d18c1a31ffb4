import {createFleet} from '../support/fleet';
import {draftOf} from '../support/routes';
import {expect, test} from './support';
import {account} from './support/access';
import {expectPrinted, sellDrafts} from './support/reports';
import {openFromMenu} from './support/selling';
import {enterPin, getExactButton} from './support/settings';

test.describe('on a Spanish phone', () => {
  test.use({locale: 'es-MX'});

  test('first run is in Spanish, including the currency name', async ({
    phone,
  }) => {
    await phone.button('Usar por mi cuenta').click();
    await expect(phone.text('Peso mexicano · MXN')).toBeVisible();
  });

  test('a sale prints a Spanish slip', async ({phone}) => {
    await phone.setUp({settings: {currency: {code: 'MXN', decimals: 2}}});
    await phone.button('Harbor, $17.00, parada 4').click();
    await phone.button('Niño: uno más').click();
    await phone.button('Cobrar efectivo $31.00').click();
    await expectPrinted(phone, [
      'Desde: Terminal Hasta: Harbor',
      '#1 Adulto',
      '#2 Niño',
      'TOTAL $31.00 Pago Efectivo',
    ]);
  });

  test('ending a trip prints a Spanish report', async ({phone}) => {
    await phone.setUp();
    await sellDrafts(phone, [draftOf(1, 4)]);
    await phone.button('Menú del viaje').click();
    await phone.button('Terminar viaje').click();
    await phone.swipe('Desliza para terminar');
    await expectPrinted(phone, ['Sentido Ida', 'Pasajeros 1']);
  });

  test('the foreground notification is in Spanish', async ({phone}) => {
    await phone.setUp();
    await expect
      .poll(() => phone.run(({world}) => world.requests.notice?.title))
      .toBe('Viaje en curso');
  });

  test('a record that the server refuses is explained in Spanish', async ({
    phone,
    backend,
  }) => {
    const {staff} = await createFleet(backend);
    await phone.run(
      async ({services, world}, {credentials, draft}) => {
        await services.session.link(
          world.ports.http.defaultApiUrl,
          credentials,
        );
        await services.sync.now();
        world.set({network: 'off'});
        await services.trips.start({
          routeId: 'route-1',
          direction: 'forward',
          vehicleNo: 'BUS-1',
          notes: '',
        });
        const [ticket] = await services.selling.sellForCash(draft);
        await services.ledger.transact(tx =>
          tx.put(`tickets:${ticket.id}`, {...ticket, qty: 0}),
        );
        world.set({network: 'on'});
        await services.sync.now();
      },
      {credentials: staff.credentials, draft: draftOf(1, 4)},
    );
    await phone.button(/^Sincronización: Por revisar/).click();
    await expect(
      phone.text('Le falta un dato o tiene uno no válido.'),
    ).toBeVisible();
    await phone.button('Boleto #1').click();
    await expect(phone.screen.getByRole('alertdialog')).toContainText(
      'Muestra esto a tu empresa: qty:',
    );
  });

  test('an import problem names the missing column in Spanish', async ({
    phone,
  }) => {
    await phone.setUp({pin: true, trip: null});
    await phone.screen.getByRole('tab', {name: 'Ajustes'}).click();
    await enterPin(phone);
    await phone.button('Importar rutas').click();
    await phone.screen.getByRole('tab', {name: 'Pegar'}).click();
    await phone.field('Celdas').fill('Parada,Latitud\nPlaza,19.4\nMuelle,19.5');
    await getExactButton(phone, 'Vista previa').click();
    await expect(phone.text('No hay una columna “Longitud”.')).toBeVisible();
  });
});

test.describe('after choosing Filipino on an English phone', () => {
  test.beforeEach(async ({phone}) => {
    await phone.setUp();
    await openFromMenu(phone, 'Home');
    await account(phone).click();
    await phone.field('Language').selectOption({label: 'Filipino'});
    await getExactButton(phone, 'Isara').last().click();
  });

  test('a sale prints a Filipino slip without a relaunch', async ({phone}) => {
    await phone.button('Ituloy ang biyahe').click();
    await phone.button('Harbor, ₱17.00, hintuan 4').click();
    await phone.button('Bayad Cash ₱17.00').click();
    await expectPrinted(phone, ['Tiket #1', 'Mula: Terminal Hanggang: Harbor']);
  });

  test('the choice survives a relaunch', async ({phone}) => {
    await expect
      .poll(() =>
        phone.run(async ({services}) =>
          JSON.stringify(
            await services.ports.storage.getMany(['persist:preferences']),
          ),
        ),
      )
      .toContain('fil');
    await phone.relaunch();
    await expect(phone.button('Susunod na hintuan')).toBeVisible();
  });
});
