<resources>
    <color name="icon_background">#0B5CAD</color>
    <!-- A truck with a tick on its box, on a 24 by 24 grid. -->
    <string name="icon_path" translatable="false">M2.5,4 H13.5 Q15,4 15,5.5 V16.5 H9.6 A3.25,3.25 0 0 0 3.4,16.5 H2.5 Q1,16.5 1,15 V5.5 Q1,4 2.5,4 Z M4.3,9.3 L7.1,12.1 L11.9,7.3 L10.7,6.1 L7.1,9.7 L5.5,8.1 Z M16,7.5 H19.2 Q20,7.5 20.4,8.1 L22.7,11.6 Q23,12 23,12.6 V15.5 Q23,16.5 22,16.5 H21.6 A3.25,3.25 0 0 0 16,15.4 Z M17.3,8.9 V11.7 H21.1 L19.3,8.9 Z M4.2,17.5 A2.3,2.3 0 1 0 8.8,17.5 A2.3,2.3 0 1 0 4.2,17.5 Z M16.2,17.5 A2.3,2.3 0 1 0 20.8,17.5 A2.3,2.3 0 1 0 16.2,17.5 Z</string>
</resources>
