/** Runs seeded shifts at the door, and repeats each with a crash at every storage write. */
import { buildCheckIn, getIsoTime } from '../../test/factories';
import { InMemoryServer } from '../../test/server/InMemoryServer';
import { flushTasks, TestPhone } from '../../test/TestPhone';
import type { Attendee } from '../api/types';
import { isCheckedIn, listAdmissions } from '../domain/attendees';
import { type ScanDecision, undoCheckIns } from './door';

const SEEDS = [1, 2, 3, 4, 5, 6, 7, 8];
const STEP_COUNT = 24;
const NETWORK_STATES = ['up', 'up', 'down', 'hanging', 'losingResponses'] as const;

class Simulation {
  readonly server = new InMemoryServer();
  readonly event = this.server.addEvent();
  readonly attendeeIds = Array.from({ length: 4 }, () => this.server.addAttendee(this.event).id);
  /** The green cards that staff saw and did not undo, by check-in id. */
  readonly greenCards = new Map<string, Attendee>();
  readonly otherDoorIds: string[] = [];
  writeCount = 0;
  phone = this.createPhone();

  private readonly steps = [
    this.scanPass,
    this.scanPass,
    this.scanPass,
    this.addWalkIn,
    this.undoAdmission,
    this.changeNetwork,
    this.changeNetwork,
    this.admitAtOtherDoor,
    this.cancelAttendee,
  ];

  constructor(
    private randomState: number,
    private readonly crashWriteIndex?: number,
  ) {
    this.server.feedPageSize = 3;
    this.server.waitForTimeout = async () => undefined;
  }

  async run(): Promise<this> {
    await this.runStep(() => this.phone.launch());
    for (let index = 0; index < STEP_COUNT; index++) {
      await this.runStep(this.pickItem(this.steps));
    }
    this.server.network = 'up';
    await this.runStep(() => this.phone.engine.syncNow());
    this.phone = await this.phone.restart();
    this.phone.terminate();
    return this;
  }

  private async runStep(step: () => Promise<unknown> | void): Promise<void> {
    jest.setSystemTime(Date.now() + 100);
    try {
      await step.call(this);
    } catch (error) {
      if (this.phone.hasSession) {
        throw error;
      }
    }
    await flushTasks();
    if (!this.phone.hasSession) {
      this.phone = await this.createPhone(this.phone.storage.values).launch();
    }
  }

  private createPhone(storedValues?: Map<string, string>): TestPhone {
    const phone = new TestPhone(this.server, this.event, { storedValues });
    phone.storage.beforeWrite = () => {
      if (!phone.hasSession || this.writeCount++ === this.crashWriteIndex) {
        phone.terminate();
        throw new Error('The app has crashed.');
      }
    };
    return phone;
  }

  private async scanPass(): Promise<void> {
    this.showCard(await this.phone.scanPass(this.pickAttendee()));
  }

  private async addWalkIn(): Promise<void> {
    this.showCard(await this.phone.addWalkIn());
  }

  private showCard({ id, reason, attendee }: ScanDecision): void {
    if (reason === null) {
      const admittedIds = [...this.greenCards.values()].map(admitted => admitted.id);
      expect(admittedIds).not.toContain(attendee!.id);
      this.greenCards.set(id, attendee!);
    }
  }

  private async undoAdmission(): Promise<void> {
    if (this.greenCards.size > 0) {
      const [id, attendee] = this.pickItem([...this.greenCards]);
      await undoCheckIns(this.phone.engine, attendee, [id]);
      this.greenCards.delete(id);
    }
  }

  private changeNetwork(): Promise<void> {
    this.server.network = this.pickItem(NETWORK_STATES);
    return this.phone.engine.syncNow();
  }

  private admitAtOtherDoor(): void {
    const attendee = this.pickAttendee();
    if (!isCheckedIn(attendee)) {
      const checkIn = buildCheckIn({ scannedAt: getIsoTime(-50) });
      this.otherDoorIds.push(checkIn.id);
      this.server.saveAttendee({ ...attendee, checkIns: [...attendee.checkIns, checkIn] });
    }
  }

  private cancelAttendee(): void {
    this.server.saveAttendee({ ...this.pickAttendee(), status: 'cancelled' });
  }

  private pickAttendee(): Attendee {
    return this.server.attendees.get(this.pickItem(this.attendeeIds))!;
  }

  /** Draws from the Park-Miller generator. */
  private pickItem<Item>(items: readonly Item[]): Item {
    this.randomState = (this.randomState * 48_271) % 2_147_483_647;
    return items[this.randomState % items.length]!;
  }
}

function expectConvergence({ server, phone, greenCards, otherDoorIds }: Simulation): void {
  const admissionIds = [...server.attendees.values()].flatMap(listAdmissions).map(({ id }) => id);
  expect(admissionIds.sort()).toEqual([...greenCards.keys(), ...otherDoorIds].sort());
  expect(phone.operations).toEqual([]);
  expect(new Set(phone.snapshot.attendees)).toEqual(new Set(server.attendees.values()));
}

beforeEach(() => jest.useFakeTimers());

test.each(SEEDS)('the admissions are exactly the green cards, with seed %d', async seed => {
  const uninterrupted = await new Simulation(seed).run();
  expectConvergence(uninterrupted);
  expect(uninterrupted.writeCount).toBeGreaterThan(STEP_COUNT / 2);

  for (let writeIndex = 0; writeIndex < uninterrupted.writeCount; writeIndex++) {
    expectConvergence(await new Simulation(seed, writeIndex).run());
  }
});
