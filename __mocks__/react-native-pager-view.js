import {Component} from 'react';
import {View} from 'react-native';

// A class, as in the library: Animated needs a component instance to attach its scroll event to.
export default class PagerView extends Component {
    setPage = (position) => this.props.onPageSelected?.({nativeEvent: {position}});
    setPageWithoutAnimation = this.setPage;
    setScrollEnabled = () => {};

    render() {
        return <View>{this.props.children}</View>;
    }
}
