import { MODEL } from '@/src/absorption/model';
import { plain } from '@/src/numbers/decimal';

import { IRON_FORM_LABELS, type IronForm } from './supplement';

const USUAL_TABLET_MG: Record<IronForm, [min: number, max: number]> = {
  ferrous_sulfate: [130, 330],
  ferrous_gluconate: [200, 330],
  ferrous_fumarate: [150, 460],
  ferrous_bisglycinate: [75, 330],
  carbonyl: [10, 100],
  elemental_label: [5, 150],
};

interface FormFitQuestion {
  text: string;
  /** The number looks like a label's elemental amount, so switching the form is the likely fix. */
  mayBeElemental: boolean;
}

/** Asks about a tablet that is unusual for its form. It is a question, never a refusal. */
export function formFitQuestion(form: IronForm, tabletMg: number): FormFitQuestion | undefined {
  const [min, max] = USUAL_TABLET_MG[form];
  if (tabletMg >= min && tabletMg <= max) return undefined;

  const mayBeElemental = tabletMg < min && MODEL.elementalFraction[form] < 1;
  const question = mayBeElemental
    ? `Is ${plain(tabletMg)} mg already the elemental amount?`
    : `Does yours say ${plain(tabletMg)} mg of this form?`;
  return {
    text: `${IRON_FORM_LABELS[form]} labels usually say ${min}–${max} mg a tablet. ${question}`,
    mayBeElemental,
  };
}
