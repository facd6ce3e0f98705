# Table 14.7a (provisional), gross annual pay of all full-time employees.
measure: median
median: 39039
source: ONS Annual Survey of Hours and Earnings
year: 2025
