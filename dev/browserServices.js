import { appleSignIn } from './standins/appleSignIn';
import { crashReporter } from './standins/crashReporter';
import { dateTimePicker } from './standins/dateTimePicker';
import { fileCache } from './standins/fileCache';
import { fileUploader } from './standins/fileUploader';
import { mediaPicker } from './standins/mediaPicker';
import { pushService } from './standins/pushService';
import { sharing } from './standins/sharing';
import { tokenStorage } from './standins/tokenStorage';

/** For the browser preview, the browser tests and the screenshots. */
export const browserServices = {
  appleSignIn,
  crashReporter,
  dateTimePicker,
  fileCache,
  fileUploader,
  mediaPicker,
  pushService,
  sharing,
  tokenStorage,
};
