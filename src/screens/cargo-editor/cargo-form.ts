import type { UseFormReturn } from 'react-hook-form';

import type { CargoFormValues } from '@/domain/form-schemas';
import type { CargoDetails } from '@/domain/model';

export type CargoForm = UseFormReturn<CargoFormValues, unknown, CargoDetails>;
export type CargoControl = CargoForm['control'];
