// The vocabulary is model-compiled and has not been clinically reviewed. It holds names, forms and
// strengths only. A strength is listed only if RxTerms, by the US National Library of Medicine, has
// it for the same ingredients and form. RxTerms does not name salts or esters.
import type { Product } from '../medicine-line';
import { SYSTEMIC_TABLE } from './systemic';
import { TOPICAL_TABLE } from './topical';

/** `names` has the international name first, then the others that also find the medicine. */
type Medicine = { names: string[]; products: Product[] };

/** A row reads `International name = other name | form: strength, strength | form`. */
function parseRow(row: string): Medicine {
  const [nameCell = '', ...formCells] = row.split(' | ');
  const names = nameCell.split(' = ');
  const [name = ''] = names;
  const products = formCells.flatMap((cell) => {
    const [form = '', strengths = ''] = cell.split(': ');
    return strengths.split(', ').map((strength) => ({ name, form, strength }));
  });
  return { names, products };
}

export const MEDICINES = (TOPICAL_TABLE + SYSTEMIC_TABLE).split('\n').filter(Boolean).map(parseRow);
