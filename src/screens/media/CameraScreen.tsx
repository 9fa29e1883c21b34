import { type ReactElement, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { CameraFrame } from "../../components/media/CameraFrame";
import { ShutterButton } from "../../components/media/ShutterButton";
import { useScreenResult } from "../../hooks/media/useScreenResult";
import { useServices } from "../../hooks/useServices";
import type { RootScreenProps } from "../../navigation/types";
import type { PhotoViewfinderHandle } from "../../services/camera";
import type { Attachment } from "../../types/attachment";
import { showToast } from "../../utils/toasts";

export function CameraScreen({ route }: RootScreenProps<"Camera">): ReactElement {
  const { requestId, subject } = route.params;
  const { t } = useTranslation();
  const { camera, crashReporter, files } = useServices();
  const closeWithPhoto = useScreenResult<Attachment>(requestId);
  const viewfinderRef = useRef<PhotoViewfinderHandle>(null);
  const [isReady, setIsReady] = useState(false);

  async function takePhoto(): Promise<void> {
    if (!viewfinderRef.current) return;
    try {
      const temporaryUri = await viewfinderRef.current.takePhoto();
      closeWithPhoto({ file: await files.persistFile(temporaryUri, "image/jpeg"), url: null });
    } catch (error) {
      // Closing the screen during a capture also rejects it.
      if (!viewfinderRef.current) return;
      crashReporter.recordError(error);
      showToast("error", t("camera.captureFailed"));
    }
  }

  return (
    <CameraFrame
      title={t(`photoSubjects.${subject}.title`)}
      hint={t(`photoSubjects.${subject}.hint`)}
      renderViewfinder={(props) => (
        <camera.PhotoViewfinder
          {...props}
          ref={viewfinderRef}
          subject={subject}
          onReady={() => setIsReady(true)}
        />
      )}
      shutter={<ShutterButton isReady={isReady} onPress={takePhoto} />}
    />
  );
}
