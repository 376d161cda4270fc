// The rules for changing one window. Each function is pure: an intake in, a new intake out.
import { biggestGainLine } from '@/src/absorption/biggest-gain';
import { estimate } from '@/src/absorption/estimate';
import { describeAmount, type IronSource } from '@/src/absorption/iron-source';
import { MODEL } from '@/src/absorption/model';
import type { ModifierType } from '@/src/absorption/modifiers';
import { upsert, without } from '@/src/store/edit';
import { newId } from '@/src/store/id';
import { clampTime, stampBeside, timeOf, toInstant } from '@/src/time/instant';

import { countedTaps, spanOf, tapTime, WINDOW_LENGTH } from './timing';
import type { ClosedWindow, Intake, IronItem, ModifierEvent } from './window';

export function openIntake(start: number): Intake {
  return {
    window: {
      id: newId(),
      state: 'open',
      startAt: toInstant(start),
      endAt: toInstant(start + WINDOW_LENGTH),
      modelVersion: MODEL.version,
    },
    items: [],
    events: [],
  };
}

export function itemFor({ window }: Intake, source: IronSource): IronItem {
  return { ...source, id: newId(), windowId: window.id };
}

export function putItem(intake: Intake, item: IronItem): Intake {
  return { ...intake, items: upsert(intake.items, [item]) };
}

export function putEvent(intake: Intake, event: ModifierEvent): Intake {
  return { ...intake, events: upsert(intake.events, [event]) };
}

/** Removes the item or event with this id. */
export function removeEntry({ window, items, events }: Intake, id: string): Intake {
  return { window, items: without(items, [id]), events: without(events, [id]) };
}

export function addTap(intake: Intake, type: ModifierType, now: number): Intake {
  const { window } = intake;
  const at = stampBeside(window.startAt, tapTime(window, now));
  return putEvent(intake, { id: newId(), windowId: window.id, type, at });
}

/** Moves the whole window. Its events keep their own times. */
export function moveStart(intake: Intake, start: number, now: number): Intake {
  const stamp = (time: number): string => stampBeside(intake.window.startAt, time);
  const shift = start - timeOf(intake.window.startAt);
  const window = { ...intake.window, startAt: stamp(start), endAt: stamp(start + WINDOW_LENGTH) };
  if (window.state === 'closed') {
    window.closedAt = stamp(Math.min(timeOf(window.closedAt) + shift, now));
  }
  return { ...intake, window };
}

/** The window as closed at `time`, or at its end if that came first, under the current model. */
export function closedWindowOf(intake: Intake, time: number): ClosedWindow {
  const { window, items } = intake;
  const taps = countedTaps(intake);
  const { ironIn, steps, absorbedMg } = estimate(items, taps);
  return {
    id: window.id,
    state: 'closed',
    startAt: window.startAt,
    endAt: window.endAt,
    closedAt: stampBeside(window.startAt, clampTime(time, spanOf(window))),
    modelVersion: MODEL.version,
    absorbedMg,
    bestChange: biggestGainLine(items, taps),
    ironIn,
    factors: steps.map((step) => step.factor),
    contents: items.map((item) => ({
      kind: item.kind,
      name: item.name,
      amount: describeAmount(item),
    })),
    taps,
  };
}

export function closeIntake(intake: Intake, time: number): Intake {
  return { ...intake, window: closedWindowOf(intake, time) };
}
