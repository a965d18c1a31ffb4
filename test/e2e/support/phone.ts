import type {FrameLocator, Page} from '@playwright/test';
import type {PrinterSettings} from '@farestub/core/model';
import type {Preview, Switches} from '../../../dev/preview/world';
import {paperTexts} from '../../../dev/standins/printerPaper';
import {carryOut, planOf} from './setUp';
import type {SetUp} from './setUp';

type Name = string | RegExp;

/** The preview, as a person at the desk uses it. */
export class Phone {
  readonly page: Page;
  /** The phone's display. */
  readonly screen: FrameLocator;

  constructor(page: Page) {
    this.page = page;
    this.screen = page.frameLocator('iframe[name=phone]');
  }

  async open(previewUrl: string) {
    await this.page.goto(previewUrl);
    await this.launched();
  }

  /** Kills the app and starts it again. The paper is torn off; the switches stay. */
  async relaunch() {
    await this.page.reload();
    await this.launched();
  }

  /** Takes a new phone past first run without its screens, and relaunches it. */
  async setUp(setUp: SetUp = {}) {
    await this.frame().evaluate(carryOut, planOf(setUp));
    await this.relaunch();
  }

  /** Runs `work` inside the app. Like any page function, it sees only its arguments. */
  async run<Result, Arg>(
    work: (preview: Preview, arg: Arg) => Result,
    arg?: Arg,
  ): Promise<Awaited<Result>> {
    const preview = await this.frame().evaluateHandle(() => window.farestub);
    return preview.evaluate(work as never, arg);
  }

  button(name: Name) {
    return this.screen.getByRole('button', {name});
  }

  heading(name: Name) {
    return this.screen.getByRole('heading', {name, exact: true});
  }

  /** A text field or a select. */
  field(label: Name) {
    return this.screen
      .getByLabel(label, {exact: true})
      .and(this.screen.locator('input, textarea, select'))
      .filter({visible: true});
  }

  /** Leaves out the screens that are covered or out of view. */
  text(text: Name, options?: {exact: boolean}) {
    return this.screen
      .getByText(text, options)
      .and(this.screen.locator(':not([aria-hidden=true] *)'));
  }

  openTab(name: 'Home' | 'Reports' | 'Expenses' | 'Settings') {
    return this.screen.getByRole('tab', {name, exact: true}).click();
  }

  /** Drags a swipe-to-confirm control from end to end. */
  async swipe(name: Name) {
    const track = this.button(name);
    await track.hover({position: {x: 30, y: 30}});
    const {x, y, width} = (await track.boundingBox())!;
    await this.page.mouse.down();
    await this.page.mouse.move(x + width - 10, y + 30, {steps: 5});
    await this.page.mouse.up();
  }

  set(switches: Partial<Switches>) {
    return this.run(({world}, next) => world.set(next), switches);
  }

  sendFix(fix: {lat: number; lng: number; accuracyM?: number}) {
    return this.run(({world}, sent) => world.gps.sendFix(sent), fix);
  }

  showCode(text: string) {
    return this.run(({world}, shown) => world.camera.showCode(shown), text);
  }

  /** All that the printer has received. */
  async bytes() {
    return Buffer.from(
      await this.run(({world}) => Array.from(world.printer.received())),
    );
  }

  /** The text of each slip or report, oldest first. */
  async printouts(commandSet?: PrinterSettings['commandSet']) {
    return paperTexts(new Uint8Array(await this.bytes()), commandSet);
  }

  async lastPrintout(commandSet?: PrinterSettings['commandSet']) {
    return (await this.printouts(commandSet)).at(-1) ?? '';
  }

  /** Saves the display as `<path>-light.png` and `<path>-dark.png`. */
  async screenshots(path: string) {
    for (const colorScheme of ['dark', 'light'] as const) {
      await this.page.emulateMedia({colorScheme});
      await this.page.waitForTimeout(300);
      await this.screen.owner().screenshot({
        path: `${path}-${colorScheme}.png`,
        style: 'iframe {border-radius: 0 !important}',
      });
    }
  }

  private frame() {
    return this.page.frame('phone')!;
  }

  private async launched() {
    await this.page.waitForFunction(() => Boolean(window.farestub));
  }
}
