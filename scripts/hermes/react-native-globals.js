// The steps of React Native's InitializeCore that need no native module.
import 'react-native/Libraries/Core/setUpGlobals'
import 'react-native/Libraries/Core/setUpXHR'
import 'react-native/Libraries/Core/setUpNavigator'
