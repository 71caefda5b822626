import React, {useImperativeHandle} from 'react';
import {View} from 'react-native';

const PagerView = ({ref, children, onPageSelected}) => {
    const setPage = (position) => onPageSelected?.({nativeEvent: {position}});

    useImperativeHandle(ref, () => ({setPage, setPageWithoutAnimation: setPage, setScrollEnabled: () => {}}));

    return <View>{children}</View>;
};

export default PagerView;
