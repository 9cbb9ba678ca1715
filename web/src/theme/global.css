body {
  min-height: 100vh;
  background: var(--page-gradient);
  font-size: var(--mantine-font-size-sm);
}

.lucide {
  flex-shrink: 0;
}

.mantine-Badge-root {
  flex-shrink: 0;
  min-width: max-content;
  height: 1.375rem;
  font-size: var(--mantine-font-size-xs);
  letter-spacing: 0;
  text-transform: none;
}

.mantine-EmptyState-indicator {
  --empty-state-indicator-size: 1.75rem;
}

.mantine-EmptyState-description {
  text-wrap: balance;
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
}

.mantine-InputWrapper-error,
.mantine-InputWrapper-description {
  font-size: var(--mantine-font-size-xs);
}

.mantine-Modal-title {
  font-size: var(--mantine-font-size-xl);
  font-weight: 900;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

.mantine-SegmentedControl-root {
  background: var(--mantine-color-gray-2);
}

.mantine-Tabs-tab {
  font-weight: 700;
}

/* Color alone does not mark a link inside a sentence. */
[role='alert'] a {
  text-decoration: underline;
}
