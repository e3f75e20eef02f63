import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { FormatControls } from '@/components/export/FormatControls';
import { RenameDialog } from '@/components/projects/RenameDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { tw } from '@/constants/theme';
import type { Project } from '@/domain/project';

interface FormatSheetProps {
    project: Project;
    /** Runs once the sheet and any rename dialog have closed. */
    onFinished: () => void;
}

export function FormatSheet({ project, onFinished }: FormatSheetProps): ReactElement {
    const [step, setStep] = useState<'sheet' | 'openingRename' | 'rename' | 'closing'>('sheet');

    function closeModal(): void {
        setStep('closing');
    }

    return (
        <>
            <Sheet
                isVisible={step === 'sheet'}
                onClose={closeModal}
                onHidden={() => (step === 'openingRename' ? setStep('rename') : onFinished())}>
                <View style={tw`gap-2 px-4`}>
                    <View style={tw`mb-2 gap-1`}>
                        <AppText role="heading" variant="title">
                            Aspect and quality
                        </AppText>
                        <AppText variant="small" color="textMuted">
                            Both change how your clips melt.
                        </AppText>
                    </View>
                    <FormatControls project={project} isRaised />
                    <View style={tw`mt-2 flex-row gap-2`}>
                        <Button
                            label="Rename"
                            icon="pencil"
                            variant="secondary"
                            onPress={() => setStep('openingRename')}
                        />
                        <Button label="Done" onPress={closeModal} style={tw`grow`} />
                    </View>
                </View>
            </Sheet>
            <RenameDialog
                project={project}
                isVisible={step === 'rename'}
                onClose={closeModal}
                onHidden={onFinished}
            />
        </>
    );
}
