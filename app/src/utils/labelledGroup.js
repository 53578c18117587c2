/** The item that `ListScreen` draws as a label. */
export const labelItem = (text, key = text) => ({kind: 'label', key, text});

/** List items for `rows` under a label, or none where there are no rows. */
export const labelledGroup = (text, rows, kind) =>
  rows.length > 0
    ? [
        labelItem(text),
        ...rows.map(row => ({kind, key: `${text} ${row.id}`, row})),
      ]
    : [];
