export type FieldType =
  'text' | 'identifier' | 'integer' | 'decimal' | 'money' | 'date' | 'boolean' | 'terms' | 'unit';

export interface ImportField<Key = string> {
  /** The property of the API's row. */
  key: Key;
  label: string;
  type: FieldType;
  isRequired?: boolean;
  /** Headers that mean this field besides its label, most specific first. */
  aliases: string[];
}

export interface KindDefinition<Key = string> {
  title: string;
  /** Names one record, such as "machine". */
  noun: string;
  description: string;
  listPath: string;
  fields: ImportField<Key>[];
  /** Two rows that agree on these fields describe one record. */
  identityKeys: Key[];
  limits: Record<string, { minimum?: number; maximum?: number; maxLength?: number } | undefined>;
}
