import '@expo/metro-runtime';
import '../../unistyles';

import { registerDevApp } from '../register-dev-app';
import { createPreviewServices } from './preview-services';
import { loadFonts } from './stand-ins/fonts';

loadFonts();
registerDevApp(createPreviewServices());
