<div class="countdown" role="timer" data-seconds-left="{{ seconds_left }}">
  <p><strong data-unit="days">{{ days|stringformat:"02d" }}</strong> days</p>
  <p><strong data-unit="hours">{{ hours|stringformat:"02d" }}</strong> hours</p>
  <p><strong data-unit="minutes">{{ minutes|stringformat:"02d" }}</strong> min</p>
  <p><strong data-unit="seconds">{{ seconds|stringformat:"02d" }}</strong> sec</p>
</div>
