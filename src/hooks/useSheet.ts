import { useState } from 'react';

/** A sheet's props, and the function that opens it. */
export function useSheet(): [control: { open: boolean; onClose: () => void }, open: () => void] {
  const [open, setOpen] = useState(false);
  return [{ open, onClose: () => setOpen(false) }, () => setOpen(true)];
}
