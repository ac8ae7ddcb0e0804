/* Token colours for the Mantine parts that use its grey palette directly. */
body {
  background: var(--sc-background);
  word-break: keep-all;
  overflow-wrap: break-word;
}

:root body .mantine-Input-wrapper:not([data-error]) {
  --input-bd: var(--sc-control-border);
}

.mantine-MultiSelect-input {
  align-content: center;
}

.mantine-InputWrapper-label {
  margin-bottom: 0.25rem;
  font-weight: 600;
}

:root .mantine-Checkbox-input:not(:checked, [data-indeterminate]) {
  border-color: var(--sc-control-border);
  background: var(--sc-card);
}

:root :is(.mantine-Popover-dropdown, .mantine-Menu-dropdown, .mantine-Notification-root) {
  border: 1px solid var(--sc-border);
  background: var(--sc-card);
  box-shadow: var(--mantine-shadow-md);
}

:root .mantine-Notification-description {
  color: var(--sc-text);
}

:root :is([data-combobox-option]:hover, [data-combobox-selected], .mantine-Menu-item:hover) {
  background: var(--sc-primary-tint);
  color: var(--sc-text);
}

:root .mantine-Table-table {
  --table-border-color: var(--sc-border);
  --table-hover-color: var(--sc-background);
  font-variant-numeric: tabular-nums;
}

:root .mantine-Divider-root {
  --divider-color: var(--sc-border);
}

:root .mantine-Skeleton-root::after,
:root .mantine-Progress-root {
  background: var(--sc-border);
}

:root body .mantine-Pill-root {
  background: var(--sc-primary-tint);
  color: var(--sc-primary);
  font-weight: 600;
}

.mantine-Badge-root {
  min-width: max-content;
  letter-spacing: 0;
}

:root .mantine-NavLink-root:hover {
  background: var(--sc-background);
}
