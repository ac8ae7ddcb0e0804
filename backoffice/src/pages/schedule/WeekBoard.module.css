.board {
  --hour-height: 5rem;
  --page-chrome-height: 8.75rem;
  display: grid;
  grid-template-columns: 2.75rem repeat(7, minmax(5rem, 1fr));
  grid-template-rows: 2.25rem calc(24 * var(--hour-height));
  height: max(24rem, calc(100dvh - var(--page-chrome-height)));
  overflow: auto;
  isolation: isolate;
}

.heading {
  position: sticky;
  top: 0;
  z-index: 2;
  padding-top: 0.25rem;
  background: var(--sc-card);
  font-weight: 700;
  text-align: center;
}

.heading[data-today='true'] {
  color: var(--sc-primary);
}

.axis {
  display: grid;
  grid-auto-rows: var(--hour-height);
  color: var(--sc-text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  font-variant-numeric: tabular-nums;
}

.column {
  position: relative;
  background: linear-gradient(var(--sc-background) 1px, transparent 0) 0 0 / 100% var(--hour-height);
}

.block {
  position: absolute;
  width: 100%;
  min-height: 1rem;
  container-type: size;
}

.block:is(:hover, :focus-within, [data-dragging='true']) {
  z-index: 1;
}

.slot,
.gap {
  position: absolute;
  inset: 3px;
  display: flex;
  border-radius: 0.75rem;
  font-size: 0.78125rem;
  line-height: 1.35;
  cursor: pointer;
  user-select: none;
}

.slot {
  align-items: flex-start;
  gap: 0.5rem;
  padding: 0.5rem 0.25rem 0.5rem 0.5rem;
  overflow: hidden;
  border: 0;
  background: var(--sc-primary-tint);
  color: var(--sc-text);
  text-align: left;
}

.slot:hover {
  box-shadow: 0 0 0 1px var(--sc-primary);
}

.slot[data-state='past'] {
  background: var(--sc-background);
}

.slot[data-state='live'] {
  background: var(--sc-on-air-tint);
  box-shadow: 0 0 0 2px var(--sc-on-air);
}

[data-dragging='true'] > .slot {
  box-shadow:
    0 0 0 2px var(--sc-primary),
    var(--mantine-shadow-md);
  cursor: grabbing;
}

.slot img {
  flex: none;
  width: 2.375rem;
  height: min(100%, 3.625rem);
  border-radius: 0.5rem;
  object-fit: cover;
}

.text {
  display: flex;
  flex-direction: column;
  justify-content: center;
  min-width: 0;
  height: min(100%, 3.625rem);
}

.name {
  display: -webkit-box;
  flex: none;
  overflow: hidden;
  font-weight: 600;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.companionCount {
  position: absolute;
  top: 0;
  left: 0;
  padding: 0 5px;
  border-radius: 8px;
  background: var(--sc-text-secondary);
  color: var(--sc-card);
  font-size: 11px;
  font-weight: 700;
  line-height: 14px;
}

.detail {
  color: var(--sc-text-secondary);
  white-space: nowrap;
}

[data-state='live'] .detail {
  color: var(--sc-on-air);
  font-weight: 700;
}

.resizeHandle {
  position: absolute;
  inset: auto 0 0;
  height: min(0.5rem, 30%);
  cursor: ns-resize;
}

.slot:hover .resizeHandle {
  background: linear-gradient(var(--sc-primary) 0 0) center / 1.5rem 2px no-repeat;
}

.gap {
  align-items: center;
  justify-content: center;
  padding: 0;
  border: 1px dashed var(--sc-warning);
  background: none;
  color: var(--sc-warning);
  font-weight: 600;
}

.gap:hover {
  background: var(--sc-warning-tint);
}

/* The label of a long gap stays in view. */
.gap span {
  position: sticky;
  top: 3.5rem;
  bottom: 1.5rem;
}

/* Below Mantine's "md" breakpoint, the page's buttons take a row of their own. */
@media (width < 62em) {
  .board {
    --page-chrome-height: 11.5rem;
  }
}

@container (max-width: 8.25rem) {
  .slot {
    gap: 0.3125rem;
    padding-inline: 0.375rem 0.125rem;
    font-size: 0.75rem;
  }

  .slot img {
    width: 1.75rem;
  }
}

@container (max-width: 7rem) {
  .slot {
    padding-inline: 0.3125rem 0.125rem;
    border-radius: 0.5rem;
  }

  .slot img {
    display: none;
  }
}

@container (max-height: 4.25rem) {
  .slot {
    padding-block: 0.25rem;
  }

  .name {
    -webkit-line-clamp: 1;
  }
}

@container (max-height: 2.25rem) {
  .slot,
  .gap {
    inset-block: 1px;
    padding-block: 0;
    border-radius: 0.375rem;
  }

  .slot img,
  .detail {
    display: none;
  }
}
