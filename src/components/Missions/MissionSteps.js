import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useTheme} from '../../hooks/useTheme';
import {Icon} from '../Icon/Icon';
import {STATUS_LOOKS} from '../../utils/statusLooks';

const DOT = 34;

/** Where a mission stands on its way from planned to released. The status chip beside it says the word. */
export const MissionSteps = ({status}) => {
    const {t} = useTranslation('missions');
    const {palette} = useTheme();
    const steps = ['planned', 'offered', status === 'declined' ? 'declined' : 'accepted', 'inVerification', 'verified', 'released'];
    const current = steps.indexOf(status);
    const ink = palette[STATUS_LOOKS[status].tone];

    return (
        <View
            accessible
            role="img"
            aria-label={t('detail.stepOf', {step: current + 1, total: steps.length, status: t(`common:status.${status}`)})}
            style={styles.steps}
        >
            {steps.flatMap((step, index) => [
                index > 0 && <View key={`to ${step}`} style={[styles.line, {backgroundColor: index <= current ? ink : palette.hairline}]} />,
                <View key={step} style={[styles.dot, {borderColor: index <= current ? ink : palette.hairline}, index === current && {backgroundColor: ink}]}>
                    <Icon
                        name={index < current ? 'check' : STATUS_LOOKS[step].icon}
                        size={20}
                        color={(index === current && palette.page) || (index < current ? ink : palette.outline)}
                    />
                </View>,
            ])}
        </View>
    );
};

const styles = StyleSheet.create({
    steps: {flexDirection: 'row', alignItems: 'center'},
    line: {flex: 1, height: 3},
    dot: {width: DOT, height: DOT, borderRadius: DOT / 2, borderWidth: 2, alignItems: 'center', justifyContent: 'center'},
});
