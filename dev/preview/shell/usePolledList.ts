import { useEffect, useState } from "react";

import { getApiUrl } from "../apiUrl";

/** Polls a list route of the dev server. Returns null while the server is unreachable. */
export function usePolledList<Item>(path: string, intervalMs: number): Item[] | null {
  const [items, setItems] = useState<Item[] | null>(null);

  useEffect(() => {
    function fetchItems(): void {
      fetch(getApiUrl() + path)
        .then((response) => response.json())
        .then(
          (body: { items?: Item[] }) => setItems(body.items ?? null),
          () => setItems(null),
        );
    }

    fetchItems();
    const timer = setInterval(fetchItems, intervalMs);
    return () => clearInterval(timer);
  }, [path, intervalMs]);

  return items;
}
