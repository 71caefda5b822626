import {use} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {ScreenPartsContext} from '../../contexts/ScreenPartsContext';
import {useTheme} from '../../hooks/useTheme';
import {ConnectionBanner} from '../ConnectionBanner/ConnectionBanner';
import {Footer} from '../Footer/Footer';
import {Header} from '../Header/Header';
import {PageScroll} from '../PageScroll/PageScroll';

/**
 * The frame of a stack screen: header, connection banner, content and footer, clear of the system bars and the keyboard.
 * Content scrolls in a readable column and has no padding (see Section). With `scroll={false}` it fills the screen, for lists and maps.
 */
export const Screen = ({scroll = true, scrollRef, footer, banner = true, eventId, children, ...header}) => {
    const {sheet, palette} = useTheme();
    const {bottom, left, right} = useSafeAreaInsets();
    const {control, bands} = use(ScreenPartsContext);

    return (
        <KeyboardAvoidingView behavior="padding" style={[sheet.page, {paddingLeft: left, paddingRight: right}]}>
            <Header {...header} control={control} />
            {bands}
            {banner && <ConnectionBanner eventId={eventId} />}
            {scroll ? (
                <PageScroll ref={scrollRef} style={sheet.grow} contentContainerStyle={sheet.column}>
                    {children}
                </PageScroll>
            ) : (
                <View style={sheet.grow}>{children}</View>
            )}
            {footer ? <Footer>{footer}</Footer> : null}
            <View style={{height: bottom, backgroundColor: palette.panel}} />
        </KeyboardAvoidingView>
    );
};
