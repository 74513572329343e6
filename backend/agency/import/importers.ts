import type { Importer, ImportKind } from './ImportJob';
import { courseImporter } from './kinds/courseImporter';
import { customerImporter } from './kinds/customerImporter';
import { lawImporter } from './kinds/lawImporter';
import { productImporter } from './kinds/productImporter';
import { projectImporter } from './kinds/projectImporter';
import { taxonImporter } from './kinds/taxonImporter';
import { placeImporter } from './places/placeImporter';
import { stockingImporter } from './stocking/stockingImporter';

export const importers: Record<ImportKind, Importer> = {
  stocking: stockingImporter,
  places: placeImporter,
  laws: lawImporter,
  products: productImporter,
  courses: courseImporter,
  projects: projectImporter,
  taxa: taxonImporter,
  customers: customerImporter,
};
