import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { fieldLimits } from '../../../api/fieldLimits';
import { ScanButton } from '../../scanner/ScanButton';
import { FormTextField, IconLabel, SuggestionList } from '../../ui';
import { findPartByCode, searchCatalog } from '../../../domain/catalog';
import { useCatalogParts } from '../../../hooks';
import { EMPTY_PART_VALUES, getCatalogPartValues, type PartValues } from './partForm';

interface Props {
  form: UseFormReturn<PartValues>;
}

/** Takes free text, and offers the catalog parts that match it or a scanned code. */
export function PartLookupField({ form }: Props): ReactElement {
  const { control } = form;
  const catalogParts = useCatalogParts();
  const [name, partNumber, catalogPartId] = useWatch({
    control,
    name: ['name', 'partNumber', 'catalogPartId'],
  });

  function replacePart(values: Partial<PartValues>): void {
    const quantity = form.getValues('quantity');
    form.reset(
      { ...EMPTY_PART_VALUES, quantity, ...values },
      { keepDefaultValues: true, keepIsSubmitted: true },
    );
  }

  function handleChangeText(text: string): void {
    if (catalogPartId) {
      replacePart({ name: text });
    }
  }

  function handleScan(code: string): void {
    const part = findPartByCode(catalogParts, code);
    if (part) {
      replacePart(getCatalogPartValues(part));
    } else if (catalogPartId) {
      replacePart({ partNumber: code });
    } else {
      form.setValue('partNumber', code, { shouldDirty: true });
    }
  }

  const isUnknownCode =
    name === '' && partNumber !== '' && !findPartByCode(catalogParts, partNumber);
  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label="Part or fluid"
        placeholder="Name or part number"
        hint={isUnknownCode ? `${partNumber} is not in the catalog. Enter its name.` : undefined}
        limits={fieldLimits.AddPartPayload.name}
        requiredMessage="Enter the part’s name."
        autoCorrect={false}
        onChangeText={handleChangeText}
        trailing={<ScanButton label="Scan part" onScan={handleScan} />}
      />
      {catalogPartId && (
        <IconLabel icon={CircleCheck} tone="success" label={`Catalog part ${partNumber}`} />
      )}
      {!catalogPartId && name.trim() !== '' && (
        <SuggestionList
          items={searchCatalog(catalogParts, name)}
          describeItem={part => ({ label: part.name, description: part.partNumber })}
          onSelect={part => replacePart(getCatalogPartValues(part))}
        />
      )}
    </>
  );
}
