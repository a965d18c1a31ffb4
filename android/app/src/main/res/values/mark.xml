<resources>
    <!-- The path of src/assets/mark.svg, in a 48 by 48 box. -->
    <string name="mark_path" translatable="false">M7 9h21.5a3.5 3.5 0 0 0 7 0H41a5 5 0 0 1 5 5v20a5 5 0 0 1-5 5h-5.5a3.5 3.5 0 0 0-7 0H7a5 5 0 0 1-5-5V14a5 5 0 0 1 5-5zM11 16v16h4v-5.75h7v-3.5h-7V19.5h8.5V16zM31 15.5h2V19h-2zM31 22.25h2v3.5h-2zM31 29h2v3.5h-2z</string>
</resources>
