import "../stand-ins/native/hermes.js";
import "react-native-gesture-handler/jestSetup";
