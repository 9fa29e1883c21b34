import { useCallback, useEffect, useRef, useState } from "react";
import { useStore } from "react-redux";

import { selectIsForeground } from "../../store/connectivitySlice";
import { selectDraftOwnerId, selectDraftValues, writeDraft } from "../../store/draftsSlice";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import type { RootState } from "../../store/rootReducer";

const WRITE_DELAY_MS = 400;

interface Draft<Values> {
  /** The stored values when the form mounted. */
  initialValues: Values | undefined;
  /** Schedules a write of `values`, which must be JSON. It causes no render per call. */
  saveDraft: (values: Values) => void;
  /** Deletes the draft. Later changes of this form, such as its last keystroke, are ignored. */
  clearDraft: () => void;
  /** Whether a draft is in storage. */
  isSaved: boolean;
}

/** Keeps the current user's form values across restarts. A null `key` disables the draft. */
export function useDraft<Values>(key: string | null): Draft<Values> {
  const dispatch = useAppDispatch();
  const store = useStore<RootState>();
  const isForeground = useAppSelector(selectIsForeground);
  // Fixed at mount: the last write of a form that a 401 closes still belongs to its user.
  const [ownerId] = useState(() => selectDraftOwnerId(store.getState()));
  const [initialValues] = useState(
    () => selectDraftValues(store.getState(), key) as Values | undefined,
  );
  const [isSaved, setIsSaved] = useState(initialValues !== undefined);
  const pendingWrite = useRef<{ values: Values; timer: ReturnType<typeof setTimeout> }>(null);
  const isCleared = useRef(false);

  const writeValues = useCallback(
    async (values: Values | undefined) => {
      clearTimeout(pendingWrite.current?.timer);
      pendingWrite.current = null;
      if (key === null) return;
      const isStored = await dispatch(writeDraft({ ownerId, key, values }));
      setIsSaved(isStored && values !== undefined);
    },
    [dispatch, ownerId, key],
  );

  const flushDraft = useCallback(() => {
    if (pendingWrite.current) void writeValues(pendingWrite.current.values);
  }, [writeValues]);

  const saveDraft = useCallback(
    (values: Values) => {
      if (isCleared.current) return;
      const timer = pendingWrite.current?.timer ?? setTimeout(flushDraft, WRITE_DELAY_MS);
      pendingWrite.current = { values, timer };
    },
    [flushDraft],
  );

  const clearDraft = useCallback(() => {
    isCleared.current = true;
    void writeValues(undefined);
  }, [writeValues]);

  // Writes at once when the form unmounts or the app moves to the background.
  useEffect(() => flushDraft, [flushDraft, isForeground]);

  return { initialValues, saveDraft, clearDraft, isSaved };
}
