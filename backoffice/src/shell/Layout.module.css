:root .shell {
  --app-shell-border-color: var(--sc-border);
}

.links {
  overflow-y: auto;
}

.link {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  min-height: 2.75rem;
  padding: 0 0.75rem;
  border-radius: 0.75rem;
  outline-offset: -2px;
  color: var(--sc-text);
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  background: var(--sc-background);
}

.link[aria-current='page'] {
  background: var(--sc-primary-tint);
  color: var(--sc-primary);
}

.badge {
  margin-left: auto;
}

/* From Mantine's "sm" breakpoint to its "lg", the navigation is a rail. */
@media (48em <= width < 75em) {
  .link {
    position: relative;
    flex-direction: column;
    justify-content: center;
    gap: 0.125rem;
    min-height: clamp(3rem, 6.5dvh, 3.75rem);
    padding: 0.25rem 0.5rem;
    font-size: 0.75rem;
    line-height: 1.15;
    text-align: center;
  }

  .link .badge {
    position: absolute;
    bottom: 50%;
    left: calc(50% + 0.75rem);
    height: 1.125rem;
    font-size: 0.6875rem;
  }

  .email {
    display: none;
  }
}
