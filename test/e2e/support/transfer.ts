import {readFile} from 'node:fs/promises';
import {draftOf} from '../../support/routes';
import type {Phone} from './phone';

interface TestFile {
  name: string;
  buffer: Buffer;
}

/** Presses `buttonName` and selects `file` in the picker that it opens. */
export const chooseFile = async (
  phone: Phone,
  buttonName: string,
  file: TestFile,
) => {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    phone.button(buttonName).click(),
  ]);
  await chooser.setFiles({...file, mimeType: 'application/octet-stream'});
};

/** Presses `buttonName` and resolves to the file that the app saves. */
export const downloadFile = async (
  phone: Phone,
  buttonName: string,
): Promise<TestFile> => {
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    phone.button(buttonName).click(),
  ]);
  return {
    name: download.suggestedFilename(),
    buffer: await readFile(await download.path()),
  };
};

/** Adds a closed trip with `ticketCount` tickets of 17.00 each. */
export const addClosedTrip = (phone: Phone, ticketCount: number) =>
  phone.run(
    async ({services: {trips, selling}}, drafts) => {
      await trips.start({
        routeId: 'route-1',
        direction: 'forward',
        vehicleNo: 'BUS-1',
        notes: '',
      });
      for (const draft of drafts) {
        await selling.issue(await selling.quote(draft));
      }
      await trips.end();
    },
    Array(ticketCount).fill(draftOf(1, 4)),
  );
