import type { ComboboxItem } from '@mantine/core';
import type { CompanySettings, CompanySettingsPatch } from '../../../../src/api/schema';

/** Holds only the edited fields, so that saving keeps what another administrator changed meanwhile. */
export function buildSettingsPatch(
  initial: CompanySettings,
  edited: CompanySettings,
): CompanySettingsPatch {
  return Object.fromEntries(
    Object.entries(edited).filter(
      ([field, value]) => value !== initial[field as keyof CompanySettings],
    ),
  );
}

/** Browsers omit aliases such as UTC, so the list also takes the company's current zone. */
export function listTimeZoneOptions(currentZone: string): ComboboxItem[] {
  return [...new Set([...Intl.supportedValuesOf('timeZone'), currentZone])].map(zone => ({
    value: zone,
    label: zone.replaceAll('_', ' '),
  }));
}

/** Amounts are stored in cents, which limits the list to currencies with two decimal places. */
export function listCurrencyOptions(): ComboboxItem[] {
  const currencyNames = new Intl.DisplayNames('en', { type: 'currency' });
  return Intl.supportedValuesOf('currency')
    .filter(
      currency =>
        new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions()
          .maximumFractionDigits === 2,
    )
    .map(currency => ({ value: currency, label: `${currency} · ${currencyNames.of(currency)}` }));
}
