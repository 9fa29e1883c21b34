import { useMemo } from "react";

import { createAuthorizationHeaders } from "../../api/client";
import type { FileSource } from "../../services/documents";
import { useAppSelector } from "../../store/hooks";
import { selectToken } from "../../store/sessionSlice";
import type { Attachment } from "../../types/attachment";
import { useServices } from "../useServices";

/** Returns the local file if there is one, and otherwise the server's file or its `variant`. */
export function useAttachmentSource(
  { file, url }: Attachment,
  variant?: "thumbnail" | "preview",
): FileSource | null {
  const { apiUrl, files } = useServices();
  const token = useAppSelector(selectToken);
  const localUri = file && files.getUri(file);

  return useMemo(() => {
    if (localUri) return { uri: localUri };
    if (!url || !token) return null;
    const query = variant ? `?variant=${variant}` : "";
    return { uri: apiUrl + url + query, headers: createAuthorizationHeaders(token) };
  }, [apiUrl, localUri, token, url, variant]);
}
