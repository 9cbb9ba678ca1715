import type { ReactNode } from 'react';
import type { CustomerDetail } from '../../../../../src/api/schema';
import { EmailAddress, FieldGrid, Section } from '../../../components';
import { useCompany } from '../../../hooks';
import { formatPaymentTerms } from '../paymentTerms';

interface Props {
  customer: CustomerDetail;
}

export function BillingSection({ customer }: Props): ReactNode {
  const company = useCompany();
  const terms =
    customer.paymentTermsDays === null
      ? `${formatPaymentTerms(company.paymentTermsDays)} (company default)`
      : formatPaymentTerms(customer.paymentTermsDays);

  return (
    <Section title="Billing">
      <FieldGrid
        fields={[
          { label: 'Billing address', value: customer.billingAddress },
          {
            label: 'Billing email',
            value: customer.billingEmail && <EmailAddress email={customer.billingEmail} />,
          },
          { label: 'Terms', value: terms },
          { label: 'Tax', value: customer.isTaxExempt ? 'Exempt' : 'Charged' },
        ]}
      />
    </Section>
  );
}
