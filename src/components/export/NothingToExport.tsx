import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState, IconTile } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { tw } from '@/constants/theme';
import { describeExcessDuration, type Sequence } from '@/domain/sequence';
import { goBack } from '@/utils/navigation';

export function NothingToExport({ sequence }: { sequence: Sequence }): ReactElement {
    return (
        <>
            <ScreenHeader backKind="close" />
            {sequence.clips.length === 0 ? (
                <EmptyState
                    illustration={<IconTile icon="film-outline" />}
                    title="Nothing to export"
                    message="This project has no clip that can be played. Import or shoot one first."
                />
            ) : (
                <EmptyState
                    illustration={<IconTile icon="time-outline" />}
                    title="Too long to export"
                    message={describeExcessDuration(sequence)}
                />
            )}
            <Button label="Back to the editor" onPress={goBack} style={tw`mx-4`} />
        </>
    );
}
