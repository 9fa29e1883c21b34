import { useState } from "react";

import { useDebouncedValue } from "./useDebouncedValue";

interface Search {
  inputProps: { value: string; onChangeText: (text: string) => void };
  /** The debounced `search` request parameter; undefined for blank text. */
  query: string | undefined;
  clearText: () => void;
}

export function useSearch(): Search {
  const [text, setText] = useState("");
  const query = useDebouncedValue(text.trim()) || undefined;
  return {
    inputProps: { value: text, onChangeText: setText },
    query,
    clearText: () => setText(""),
  };
}
