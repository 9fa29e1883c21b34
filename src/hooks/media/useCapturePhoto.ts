import { useNavigation } from "@react-navigation/native";

import type { PhotoSubject } from "../../services/camera";
import type { Attachment } from "../../types/attachment";
import { requestScreenResult } from "./useScreenResult";

/** The returned function opens the camera and resolves with the stored photo, or null. */
export function useCapturePhoto(): (subject: PhotoSubject) => Promise<Attachment | null> {
  const navigation = useNavigation();
  return (subject) =>
    requestScreenResult((requestId) => navigation.navigate("Camera", { requestId, subject }));
}
