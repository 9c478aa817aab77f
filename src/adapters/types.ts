import type { ComponentType } from 'react';

export type CameraPermission = 'undetermined' | 'granted' | 'denied' | 'unavailable';
export type ScanTone = 'accepted' | 'duplicate' | 'rejected';
export type FileKind = 'csv' | 'image' | 'document';

export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface PickedFile {
  name: string;
  byteCount: number | null;
  /** Separate from picking, so that an oversized file is refused before it is read. */
  readBase64(): Promise<string>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  contentBase64: string;
}

export interface QrCameraProps {
  isTorchOn: boolean;
  /** Called several times a second while a code is in view. */
  onCodeRead(text: string): void;
}

export interface DateTimePickerProps {
  title: string;
  /** A wall-clock time with no zone, as in "2027-01-21T17:00". */
  value: string;
  onConfirm(value: string): void;
  onCancel(): void;
}

export interface VenueMapProps {
  pin: Coordinates | null;
  /** Without it, the map only shows the pin. */
  onPinChange?(pin: Coordinates): void;
}

export interface PdfViewProps {
  url: string;
  onLoad(): void;
  onError(): void;
}

export interface Keychain {
  loadToken(): Promise<string | null>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** Every capability that needs native code. The entry point passes an implementation to App. */
export interface DeviceAdapters {
  /** Fills its parent. Mount it only while the camera permission is granted. */
  QrCamera: ComponentType<QrCameraProps>;
  /** A modal picker, open while it is mounted. */
  DateTimePicker: ComponentType<DateTimePickerProps>;
  /** Fills its parent. Null on Android when app.json has no `googleMapsApiKey`. */
  VenueMap: ComponentType<VenueMapProps> | null;
  /** Fills its parent. */
  PdfView: ComponentType<PdfViewProps>;
  keychain: Keychain;
  checkCameraPermission(): Promise<CameraPermission>;
  requestCameraPermission(): Promise<CameraPermission>;
  openSettings(): Promise<void>;
  playScanSound(tone: ScanTone): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Resolves to null when the user cancels. */
  pickFile(kind: FileKind): Promise<PickedFile | null>;
  shareFile(file: SharedFile): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): void;
}
