.date-picker {
  --row-height: 40px;
  display: flex;
  justify-content: center;
  gap: 4px;
}

.date-picker select {
  box-sizing: border-box;
  height: calc(5 * var(--row-height));
  padding: 0;
  border: 0;
  outline: none;
  background: none;
  font: 18px Inter-Regular;
  scrollbar-width: none;
  mask-image: linear-gradient(transparent, black 35% 65%, transparent);
}

.date-picker option {
  box-sizing: border-box;
  height: var(--row-height);
  padding: 0 16px;
  align-content: center;
  border-radius: 10px;
  color: CanvasText;
  text-align: center;
}

/* Room for the first and last rows to reach the middle. */
.date-picker option:first-child {
  margin-top: calc(2 * var(--row-height));
}

.date-picker option:last-child {
  margin-bottom: calc(2 * var(--row-height));
}

.date-picker option:checked {
  /* Chromium ignores background-color on the selected row of a focused list box. */
  background: linear-gradient(color-mix(in srgb, CanvasText 10%, Canvas) 0 0);
  -webkit-text-fill-color: CanvasText;
  font-family: Inter-SemiBold;
}
