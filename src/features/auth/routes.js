import ChangePasswordScreen from './screens/ChangePasswordScreen.jsx';
import DeleteAccountScreen from './screens/DeleteAccountScreen.jsx';
import ForgotPasswordScreen from './screens/ForgotPasswordScreen.jsx';
import RegisterScreen from './screens/RegisterScreen.jsx';
import ResetPasswordScreen from './screens/ResetPasswordScreen.jsx';
import SignInScreen from './screens/SignInScreen.jsx';

// These screens share their brand header, which a fade keeps in place.
const options = { animation: 'fade', animationDuration: 150 };

export const signedOutRoutes = [
  { name: 'SignIn', component: SignInScreen, options },
  { name: 'Register', component: RegisterScreen, options },
  { name: 'ForgotPassword', component: ForgotPasswordScreen, options },
  { name: 'ResetPassword', component: ResetPasswordScreen, options },
];

export const accountRoutes = [
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'DeleteAccount', component: DeleteAccountScreen },
];
