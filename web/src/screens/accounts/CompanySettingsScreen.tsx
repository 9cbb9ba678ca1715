import { Box, Button, Group } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import type { CompanySettings, CompanySettingsPatch } from '../../../../src/api/schema';
import { Form, getEditedValues, NavigationGuard, Page } from '../../components';
import { useApiMutation, useCompany } from '../../hooks';
import { showSuccessToast } from '../../utils/toasts';
import { BillingSettings } from './components/BillingSettings';
import { CompanyDetails } from './components/CompanyDetails';

export function CompanySettingsScreen(): ReactNode {
  const company = useCompany();
  const form = useForm<CompanySettings>({ initialValues: company });
  const updateSettings = useApiMutation((client, patch: CompanySettingsPatch) =>
    client.patch('/company', patch),
  );

  async function submitSettings(): Promise<void> {
    // laborRateCents is required once it has a value, so an edit never makes it null.
    await updateSettings.mutateAsync(getEditedValues(form) as CompanySettingsPatch);
    showSuccessToast('Settings saved');
  }

  return (
    <Page
      title="Company settings"
      subtitle="Issued invoices keep the details they were issued with."
    >
      <Box maw={760}>
        <Form
          form={form}
          onSubmit={submitSettings}
          footer={
            <Group>
              <Button type="submit" loading={form.submitting}>
                Save settings
              </Button>
            </Group>
          }
        >
          <CompanyDetails form={form} />
          <BillingSettings form={form} />
        </Form>
      </Box>
      {form.isDirty() && <NavigationGuard message="Discard your changes?" />}
    </Page>
  );
}
