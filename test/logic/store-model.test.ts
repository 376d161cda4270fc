// Random use of the app on storage that fails, answers late and out of order, and is cut off.
// STORE_SEQUENCES sets how many sequences run, and STORE_SEED which.
import * as fc from 'fast-check';
import assert from 'node:assert/strict';

import { estimate } from '@/src/absorption/estimate';
import { MODIFIER_TYPES } from '@/src/absorption/modifiers';
import { MINUTE } from '@/src/time/instant';
import * as actions from '@/src/windows/actions';
import { addTap, moveStart, removeEntry } from '@/src/windows/intake';
import { intakeOf, isClosed, openIntakes } from '@/src/windows/queries';
import { countedTaps } from '@/src/windows/timing';
import { faultyStorage } from '@/test/support/faulty-storage';
import { Ledger } from '@/test/support/ledger';
import { food, storeOn, supplement, tablet } from '@/test/support/records';

const oneOf = (list, n) => list[n % list.length];
const source = (n) => oneOf([tablet(), food('oatmeal_cooked', 234), food('kiwi', 69)], n);

const onWindow = (action) => (store, now, n) => {
  const { data } = store.getState();
  if (data.windows.length > 0) action(store, intakeOf(data, oneOf(data.windows, n)), now, n);
};
const revise = (change) =>
  onWindow((store, { window }, now, n) =>
    actions.reviseWindow(store, window.id, now, (intake) => change(intake, now, n)),
  );
const onSupplement = (edit) => (store, _, n) => {
  const saved = oneOf(store.getState().data.supplements, n);
  if (saved) store.commit({ collection: 'supplements', ...edit(saved, n) });
};

const USER = {
  log: (store, now, n) => actions.logIron(store, source(n), now),
  logEarlier: (store, now, n) => actions.startWindow(store, source(n), now - n * 20 * MINUTE, now),
  add: onWindow((store, intake, now, n) => actions.addToWindow(store, intake, source(n), now)),
  tap: revise((intake, now, n) => addTap(intake, oneOf(MODIFIER_TYPES, n), now)),
  move: revise((intake, now, n) => moveStart(intake, now - n * 20 * MINUTE, now)),
  remove: revise((intake, _, n) =>
    removeEntry(intake, oneOf([...intake.events, ...intake.items], n).id),
  ),
  close: onWindow((store, { window }, now) => actions.closeWindow(store, window.id, now)),
  deleteWindow: onWindow(actions.deleteIntake),
  addSupplement: (store) => store.commit({ collection: 'supplements', put: [supplement()] }),
  editSupplement: onSupplement((saved, n) => ({ put: [{ ...saved, tabletMg: 200 + n }] })),
  deleteSupplement: onSupplement(({ id }) => ({ remove: [id] })),
};

const n = fc.nat(11);
const outcome = fc.constantFrom('works', 'works', 'works', 'works', 'fails', 'halfway');
const answers = (minLength) => fc.array(fc.tuple(n, outcome), { minLength, maxLength: 8 });
const step = (weight, name, ...values) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), ...values),
});
const steps = fc.array(
  fc.oneof(
    step(24, 'use', fc.constantFrom('log', 'tap', 'tap', ...Object.keys(USER)), n),
    step(16, 'flush', answers(0)),
    step(5, 'passMinutes', fc.constantFrom(1, 45, 121, -90)),
    step(5, 'relaunch', answers(8)),
    step(1, 'deleteAll'),
  ),
  { maxLength: 80, size: 'max' },
);

async function play(sequence) {
  const values = new Map();
  const ledger = new Ledger(values);
  let now = new Date(2027, 0, 7, 12).getTime();
  let phone, store;

  function record(action) {
    const stop = store.subscribe((after, before) => ledger.changed(before.data, after.data));
    action();
    stop();
    assert(openIntakes(store.getState().data).length <= 1, 'Two windows are open');
  }
  const app = {
    use: (name, pick) => record(() => USER[name](store, now, pick)),
    passMinutes: (minutes) => (now += minutes * MINUTE),
    deleteAll: () => [store.eraseAll(), ledger.erased()],
    async flush(replies) {
      let isDone = false;
      void store.flush().then(() => (isDone = true));
      for (const reply of replies) if (!(await phone.answer(...reply))) break;
      if (isDone && !store.getState().saveFailed) ledger.checkSaved();
    },
    async relaunch(replies) {
      ledger.killed();
      phone = faultyStorage(values, (key) => ledger.checkWrite(key));
      const opening = storeOn(phone.storage);
      for (const reply of replies) if (!(await phone.answer(...reply))) break;
      store = await opening;
    },
  };

  const allWork = Array(500).fill([]);
  const recover = ['flush', allWork];
  for (const [name, ...rest] of [['relaunch', allWork], ...sequence, recover, recover]) {
    await app[name](...rest);
    record(() => actions.settleWindows(store, now));
  }
  ledger.checkSaved();
  const shown = store.getState().data;
  await app.relaunch(allWork);
  return { shown, reopened: store.getState().data, interrupted: ledger.interrupted };
}

test('nothing saved is lost, no window is half-written and nothing deleted returns', async () => {
  await fc.assert(
    fc.asyncProperty(steps, async (sequence) => {
      const { shown, reopened, interrupted } = await play(sequence);
      expect(reopened).toEqual(shown);

      const closed = reopened.windows.filter(isClosed);
      expect(reopened.windows.length - closed.length).toBeLessThanOrEqual(1);
      for (const window of closed.filter(({ id }) => !interrupted.has(id))) {
        const intake = intakeOf(reopened, window);
        expect(window.absorbedMg).toBe(estimate(intake.items, countedTaps(intake)).absorbedMg);
      }
    }),
    {
      numRuns: Number(process.env.STORE_SEQUENCES ?? 200),
      seed: Number(process.env.STORE_SEED ?? 1),
    },
  );
}, 3_600_000);
