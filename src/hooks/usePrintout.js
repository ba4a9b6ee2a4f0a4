import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { pressFor } from '../service/printing/press';
import { selectPrintSettings, prepareEventForPrint } from '../store/actions/printing';
import { useSettings } from '../store/settings';
import { useLiveLink } from './useLiveLink';

/** Lays out a document. `printout` is undefined while loading or when `error` is set. */
export function usePrintout(event, kind, choices) {
  const settings = useSettings(useShallow(selectPrintSettings));
  const live = useLiveLink(event.id);
  const [{ layOut, error }, setState] = useState({});

  useEffect(() => {
    if (error) return;
    Promise.all([pressFor(kind), prepareEventForPrint(event.id, kind)]).then(
      ([loaded]) => setState((state) => (state.layOut ? state : { layOut: loaded })),
      (failure) => setState({ error: failure }),
    );
  }, [event, kind, error]);

  const printout = useMemo(
    () => layOut?.(event, { ...settings, ...choices, live }),
    [layOut, event, settings, choices, live],
  );
  return { printout, error, retry: () => setState({}) };
}
