import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Touch } from '@/components/kit';
import { RADIUS, themed } from '@/theme';
import { PhotoViewer, type PhotoProps } from './PhotoViewer';
import { Picture } from './Picture';

/** A photo that opens at full size. */
export function ProofPhoto({
  thumbnail,
  ...photo
}: PhotoProps & { thumbnail?: boolean }): ReactElement {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const { title, mediaKey, localUri } = photo;
  return (
    <>
      <Touch
        aria-label={t('tasks.proof.open', { title })}
        onPress={() => setOpen(true)}
        style={[styles.frame, thumbnail ? styles.thumbnail : styles.wide]}
      >
        <Picture
          mediaKey={mediaKey}
          localUri={localUri}
          size={thumbnail ? 'thumb' : 'full'}
          fit="cover"
          label={title}
        />
      </Touch>
      {isOpen && <PhotoViewer {...photo} onClose={() => setOpen(false)} />}
    </>
  );
}

const useStyles = themed((colors) => ({
  frame: { backgroundColor: colors.inset, overflow: 'hidden' },
  thumbnail: { width: 76, height: 76, borderRadius: RADIUS.small },
  wide: { width: '100%', aspectRatio: 4 / 3 },
}));
