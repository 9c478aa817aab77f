import React from 'react';
import { Image, StyleSheet, View } from 'react-native';
import type { Speaker } from '../../api/agenda';
import { getServerUrl } from '../../api/client';
import { Avatar } from '../../components/Avatar';
import { radii } from '../../constants/theme';

interface SpeakerAvatarProps {
  speaker: Pick<Speaker, 'name' | 'photoUrl'>;
  size?: number;
  /** A picked photo that has not been uploaded yet. */
  photoBase64?: string;
}

/** The initials lie under the photo, and show while it loads or is not on an offline phone. */
export function SpeakerAvatar({ speaker, size, photoBase64 }: SpeakerAvatarProps) {
  // Image decoders detect the format from the content.
  const uri = photoBase64
    ? `data:image/jpeg;base64,${photoBase64}`
    : speaker.photoUrl && getServerUrl() + speaker.photoUrl;
  return (
    <View aria-hidden>
      <Avatar name={speaker.name} size={size} />
      {uri && <Image source={{ uri }} style={[StyleSheet.absoluteFill, styles.photo]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  photo: { borderRadius: radii.pill },
});
